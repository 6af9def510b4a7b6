import { chooseFiles } from '../phone/browserFiles.js';
import { phone } from '../phone/controls.js';
import { CACHES, uriOf, write } from '../phone/disk.js';

const UNDECODABLE = { width: -1, height: -1 };

const toAsset = async file => {
  const path = `${CACHES}/${crypto.randomUUID()}.${file.name.split('.').at(-1)}`;
  await write(path, file);
  const { width, height } = await createImageBitmap(file).catch(
    () => UNDECODABLE,
  );
  return {
    uri: uriOf(path),
    fileName: file.name,
    fileSize: file.size,
    type: file.type,
    width,
    height,
  };
};

// Like the library, this never rejects: a refusal or a cancel is in the result.
const pickImages = async (permission, limit) => {
  if (phone.denied.includes(permission)) {
    return { errorCode: 'permission' };
  }
  const files = await chooseFiles({ accept: 'image/*', multiple: limit !== 1 });
  return files.length === 0
    ? { didCancel: true }
    : {
        assets: await Promise.all(
          files.slice(0, limit || undefined).map(toAsset),
        ),
      };
};

export const launchCamera = () => pickImages('camera', 1);

export const launchImageLibrary = ({ selectionLimit = 1 }) =>
  pickImages('photos', selectionLimit);
