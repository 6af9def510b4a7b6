// The phone's files, kept in the browser's Cache Storage so that they outlive a reload.

export const CACHES = '/data/bayana/cache';
export const DOCUMENTS = '/data/bayana/files';

const FOLDER = 'inode/directory';

const disk = () => caches.open('disk');
const keyOf = path => `/disk?path=${encodeURIComponent(path)}`;
const notFound = path =>
  Object.assign(
    new Error(`ENOENT: no such file or directory, open '${path}'`),
    { code: 'ENOENT' },
  );

export const nameOf = path => path.slice(path.lastIndexOf('/') + 1);
export const folderOf = path => path.slice(0, path.lastIndexOf('/'));
export const uriOf = path => `file://${encodeURI(path)}`;
export const isOnPhone = uri => /^(file|content):\/\//.test(uri);

export const exists = async path =>
  [CACHES, DOCUMENTS].includes(path) ||
  Boolean(await (await disk()).match(keyOf(path)));

const put = async (path, blob) => {
  const headers = { 'Content-Type': blob.type, Modified: Date.now() };
  const bytes = await blob.arrayBuffer();
  await (await disk()).put(keyOf(path), new Response(bytes, { headers }));
};

const get = async path => {
  const stored = await (await disk()).match(keyOf(path));
  if (!stored) {
    throw notFound(path);
  }
  return stored;
};

export const read = async path => (await get(path)).blob();

export const readUri = uri =>
  read(uri.startsWith('file://') ? decodeURI(uri.slice(7)) : uri);

export const describe = async path => {
  const stored = await get(path);
  const { size, type } = await stored.blob();
  return {
    size,
    isFolder: type === FOLDER,
    modifiedMs: Number(stored.headers.get('Modified')),
  };
};

export const write = async (path, blob) => {
  if (!(await exists(folderOf(path)))) {
    throw notFound(path);
  }
  await put(path, blob);
};

/** Keeps a file of another app's, which has a content:// address and no path. */
export const lend = async file => {
  const uri = `content://documents/${crypto.randomUUID()}`;
  await put(uri, file);
  return uri;
};

export const makeFolder = async path => {
  if (path && !(await exists(path))) {
    await makeFolder(folderOf(path));
    await put(path, new Blob([], { type: FOLDER }));
  }
};

/** Every path inside a folder, at any depth. */
export const pathsUnder = async folder => {
  if (!(await exists(folder))) {
    throw notFound(folder);
  }
  return (await (await disk()).keys())
    .map(({ url }) => new URL(url).searchParams.get('path'))
    .filter(path => path.startsWith(`${folder}/`));
};

export const remove = async path => {
  for (const each of [path, ...(await pathsUnder(path))]) {
    await (await disk()).delete(keyOf(each));
  }
};
