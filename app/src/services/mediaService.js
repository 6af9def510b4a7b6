import {
  downloadFile,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { MINUTE_MS } from '#core/dates.js';
import { api, ApiError, authHeaders, refresh } from '../api';
import { API_URL } from '../config';

const SILENCE_MS = MINUTE_MS;

const jsonIn = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const failureOf = result =>
  new ApiError(
    result && { status: result.statusCode, data: jsonIn(result.body) },
  );

/** Resolves to the file's key. Rejects as `api` does. */
export const uploadMedia = async ({ path, kind, mime }, onProgress) => {
  const headers = await authHeaders();
  let silence;
  const result = await new Promise((resolve, reject) => {
    // The library never gives up on a line that has gone dead.
    const listen = () => {
      clearTimeout(silence);
      silence = setTimeout(() => {
        stopUpload(job.jobId);
        reject(failureOf());
      }, SILENCE_MS);
    };
    const job = uploadFiles({
      toUrl: `${API_URL}/media?kind=${kind}`,
      headers,
      // Android miscounts a file name that is not ASCII, and the server has no use for one.
      files: [{ name: 'file', filename: kind, filepath: path, filetype: mime }],
      progress: ({ jobId, totalBytesSent, totalBytesExpectedToSend }) => {
        if (jobId !== job.jobId) return;
        listen();
        onProgress(totalBytesSent / totalBytesExpectedToSend);
      },
    });
    listen();
    job.promise.then(resolve, error => reject(failureOf(error.result)));
  }).finally(() => clearTimeout(silence));

  const key = jsonIn(result.body)?.key;
  if (!key) throw failureOf();
  return key;
};

/** Saves what a route answers as a file. Rejects as `api` does. */
export const downloadTo = async (path, route) => {
  const headers = await authHeaders();
  const result = await new Promise((resolve, reject) => {
    const fail = () => reject(failureOf());
    downloadFile({
      fromUrl: `${API_URL}${route}`,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: SILENCE_MS,
      readTimeout: SILENCE_MS,
      // A network that is out of data answers in the server's place, with a page of its own.
      begin: response =>
        Object.values(response.headers).some(value =>
          /^text\/html/.test(value),
        ) && fail(),
      // When a download breaks midway, this is all that iOS reports.
      resumable: fail,
    }).promise.then(resolve, fail);
  });
  if (result.statusCode !== 200) throw failureOf(result);
};

export const takeFileDown = async (key, reason) => {
  await api.post(`/staff/media/${key}/takedown`, { reason });
  await refresh('/campaigns', '/receipts', '/donations', '/orgs', '/staff');
};
