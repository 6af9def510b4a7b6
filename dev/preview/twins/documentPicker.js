import { chooseFiles, download } from '../phone/browserFiles.js';
import { phone } from '../phone/controls.js';
import * as disk from '../phone/disk.js';

const FOLDERS = {
  cachesDirectory: disk.CACHES,
  documentDirectory: disk.DOCUMENTS,
};

export const types = {
  allFiles: '*/*',
  images: 'image/*',
  pdf: 'application/pdf',
};

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
  NULL_PRESENTER: 'NULL_PRESENTER',
};

export const isErrorWithCode = error =>
  error instanceof Object && 'code' in error;

export const pick = async ({
  type = types.allFiles,
  allowMultiSelection = false,
} = {}) => {
  const wanted = [type].flat(2).map(each => each.trim());
  const files = await chooseFiles({
    accept: wanted.join(),
    multiple: allowMultiSelection,
  });
  if (files.length === 0) {
    throw Object.assign(new Error('user canceled the document picker'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  return Promise.all(
    files.map(async file => ({
      uri: await disk.lend(file),
      name: file.name,
      size: file.size,
      type: file.type || null,
      nativeType: file.type || null,
      error: null,
      isVirtual: false,
      convertibleToMimeTypes: null,
      hasRequestedType: wanted.some(each =>
        file.type.startsWith(each.split('*')[0]),
      ),
    })),
  );
};

// A copy that fails is reported in its result, not by a rejection.
const keepCopy = async ({ uri: sourceUri, fileName }, destination) => {
  const folder = `${FOLDERS[destination]}/${crypto.randomUUID()}`;
  const path = `${folder}/${fileName}`;
  try {
    await disk.makeFolder(folder);
    await disk.write(path, await disk.readUri(sourceUri));
    return { status: 'success', sourceUri, localUri: disk.uriOf(path) };
  } catch (error) {
    return { status: 'error', sourceUri, copyError: error.message };
  }
};

export const keepLocalCopy = ({ files, destination }) =>
  Promise.all(files.map(file => keepCopy(file, destination)));

export const saveDocuments = async ({
  sourceUris: [source],
  fileName = disk.nameOf(source),
}) => {
  const blob = await disk.readUri(source);
  phone.saved.push(await download(fileName, blob));
  return [{ uri: await disk.lend(blob), name: fileName, error: null }];
};
