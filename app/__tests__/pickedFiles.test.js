import { unlink } from '@dr.pogodin/react-native-fs';
import { discardPicked } from '../src/media/attachments';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  unlink: jest.fn(),
}));

test("a picker's own copies are removed, and the user's originals never are", async () => {
  await discardPicked(
    [
      'file:///var/app/tmp/camera.jpg',
      'file:///private/var/app/tmp/Inbox/my%20receipt.pdf',
      'file:///storage/emulated/0/DCIM/original.jpg',
      'file:///storage/emulated/0/DCIM/100%.jpg',
      'content://media/external/images/1',
    ].map(uri => ({ uri })),
  );

  expect(unlink.mock.calls.flat()).toEqual([
    '/var/app/tmp/camera.jpg',
    '/private/var/app/tmp/Inbox/my receipt.pdf',
  ]);
});
