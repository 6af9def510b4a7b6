import { fromBase64, toBase64 } from '../phone/browserFiles.js';
import * as disk from '../phone/disk.js';

const FILE = '0';
const FOLDER = '1';

const stat = async path => {
  const { size, isFolder, modifiedMs } = await disk.describe(path);
  const seconds = modifiedMs / 1000;
  return {
    size,
    ctime: seconds,
    mtime: seconds,
    type: isFolder ? FOLDER : FILE,
    originalFilepath: path,
  };
};

const copyFile = async (from, to) => disk.write(to, await disk.read(from));

/** The file half of react-native-fs's native module. */
export const fileSystem = {
  getConstants: () => ({
    CachesDirectoryPath: disk.CACHES,
    TemporaryDirectoryPath: disk.CACHES,
    DocumentDirectoryPath: disk.DOCUMENTS,
    FileTypeRegular: FILE,
    FileTypeDirectory: FOLDER,
  }),
  exists: disk.exists,
  mkdir: disk.makeFolder,
  unlink: disk.remove,
  stat,
  copyFile,
  async moveFile(from, to) {
    await copyFile(from, to);
    await disk.remove(from);
  },
  async readDir(folder) {
    const paths = (await disk.pathsUnder(folder)).filter(
      path => disk.folderOf(path) === folder,
    );
    return Promise.all(
      paths.map(async path => ({
        ...(await stat(path)),
        path,
        name: disk.nameOf(path),
      })),
    );
  },
  read: async (path, length, position) =>
    toBase64((await disk.read(path)).slice(position, position + length)),
  readFile: async path => toBase64(await disk.read(path)),
  writeFile: (path, base64) => disk.write(path, fromBase64(base64)),
};
