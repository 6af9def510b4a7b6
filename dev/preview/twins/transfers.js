import * as disk from '../phone/disk.js';

const events = new EventTarget();

const emit = (name, detail) =>
  events.dispatchEvent(new CustomEvent(name, { detail }));

const subscribeTo = name => handler => {
  const listener = event => handler(event.detail);
  events.addEventListener(name, listener);
  return { remove: () => events.removeEventListener(name, listener) };
};

const formOf = async ({ fields, files }) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  for (const { name, filename, filepath, filetype } of files) {
    // Android opens `filepath` as it stands, and miscounts a name outside ASCII.
    if (!filepath.startsWith('/') || /[^ -~]/.test(filename)) {
      throw new Error(`Android cannot upload ${filepath} as ${filename}.`);
    }
    form.append(
      name,
      new Blob([await disk.read(filepath)], { type: filetype }),
      filename,
    );
  }
  return form;
};

const headersOf = request =>
  Object.fromEntries(
    [...request.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm)].map(
      ([, name, value]) => [name, value],
    ),
  );

const uploadFiles = async ({ jobId, method, toUrl, headers, ...content }) => {
  const form = await formOf(content);
  const request = new XMLHttpRequest();
  request.open(method, toUrl);
  Object.entries(headers).forEach(header =>
    request.setRequestHeader(...header),
  );
  request.upload.onprogress = ({ loaded, total }) =>
    emit('uploadProgress', {
      jobId,
      totalBytesSent: loaded,
      totalBytesExpectedToSend: total,
    });
  emit('uploadBegin', { jobId });
  await new Promise((resolve, reject) => {
    request.onload = resolve;
    request.onerror = () => reject(new Error(`Failed to connect to ${toUrl}`));
    request.send(form);
  });
  return {
    jobId,
    statusCode: request.status,
    headers: headersOf(request),
    body: request.responseText,
  };
};

const downloadFile = async ({ jobId, fromUrl, toFile, headers }) => {
  const response = await fetch(fromUrl, { headers, cache: 'no-store' });
  const blob = await response.blob();
  const result = {
    jobId,
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
  };
  emit('downloadBegin', { ...result, contentLength: blob.size });
  if (!response.ok) {
    return { ...result, bytesWritten: 0, body: await blob.text() };
  }
  await disk.write(toFile, blob);
  emit('downloadProgress', {
    jobId,
    contentLength: blob.size,
    bytesWritten: blob.size,
  });
  return { ...result, bytesWritten: blob.size };
};

/** The network half of react-native-fs's native module. */
export const transfers = {
  uploadFiles,
  downloadFile,
  // Android takes the request and lets the upload run on.
  stopUpload() {},
  onUploadBegin: subscribeTo('uploadBegin'),
  onUploadProgress: subscribeTo('uploadProgress'),
  onDownloadBegin: subscribeTo('downloadBegin'),
  onDownloadProgress: subscribeTo('downloadProgress'),
  onDownloadResumable: subscribeTo('downloadResumable'),
};
