import {
  downloadFile,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { downloadTo, uploadMedia } from '../src/services/mediaService';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopUpload: jest.fn(),
  uploadFiles: jest.fn(),
}));
jest.mock('../src/api/client', () => ({ authHeaders: async () => ({}) }));

const NEVER = new Promise(() => {});

/** Resolves to the key or the error, when the library's own promise is made by `answer`. */
const upload = (answer, onProgress) => {
  uploadFiles
    .mockReset()
    .mockImplementation(() => ({ jobId: 7, promise: answer() }));
  return uploadMedia(
    { path: '/a.jpeg', kind: 'photo', mime: 'image/jpeg' },
    onProgress,
  ).catch(error => error);
};

beforeEach(() => jest.useFakeTimers());

test('a slow upload goes on, and a silent one fails however busy another is', async () => {
  const onProgress = jest.fn();
  const outcome = upload(() => NEVER, onProgress);
  const hearFrom = async (jobId, totalBytesSent) => {
    await jest.advanceTimersByTimeAsync(50_000);
    uploadFiles.mock.calls[0][0].progress({
      jobId,
      totalBytesSent,
      totalBytesExpectedToSend: 10,
    });
  };

  await hearFrom(7, 1);
  await hearFrom(7, 2);
  await hearFrom(8, 9);
  expect(stopUpload).not.toHaveBeenCalled();
  await hearFrom(8, 10);

  expect(await outcome).toMatchObject({ code: 'network' });
  expect(stopUpload).toHaveBeenCalledWith(7);
  expect(onProgress.mock.calls).toEqual([[0.1], [0.2]]);
});

test('a refused upload carries the server’s words', async () => {
  const error = { code: 'unsupported_type', message: 'This file is damaged.' };
  const result = { statusCode: 415, body: JSON.stringify({ error }) };
  expect(await upload(() => Promise.reject({ result }))).toMatchObject(error);
});

test('a network’s own page is not taken for an uploaded file', async () => {
  expect(
    await upload(async () => ({ statusCode: 200, body: '<html>' })),
  ).toMatchObject({ code: 'network' });
});

test('a download that iOS only offers to resume has failed', async () => {
  downloadFile.mockImplementation(({ resumable }) => {
    resumable({ jobId: 1 });
    return { promise: NEVER };
  });
  await expect(downloadTo('/a.pdf', '/a')).rejects.toMatchObject({
    code: 'network',
  });
});
