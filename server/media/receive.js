import { promisify } from 'node:util';
import multer from 'multer';
import { invalid } from '../http/index.js';
import { fileTooLarge, notMultipart } from './refusals.js';

// A phone that lost its signal sends no goodbye, and would keep its place among the uploads.
const STALLED_AFTER_MS = 120_000;
const FORM_OVERHEAD_BYTES = 16_384;
const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024, parts: 11 };

function refusalFor(error, maxBytes) {
  if (error.code === 'LIMIT_FILE_SIZE') return fileTooLarge({ maxBytes });
  if (error.code === 'LIMIT_UNEXPECTED_FILE')
    return invalid({ file: { code: 'required' } });
  // A failure of the disk is ours. Any other comes from what was sent.
  return error.syscall ? error : notMultipart();
}

/** Streams a request's one file into a folder, and gives its path. */
export async function receiveFile(req, res, { folder, maxBytes }) {
  // Multer reads a refused upload to its end, so that the client sees the answer. This far, only.
  const mostToRead = 2 * maxBytes + FORM_OVERHEAD_BYTES;
  if (Number(req.headers['content-length']) > mostToRead) {
    res.setHeader('Connection', 'close');
    throw fileTooLarge({ maxBytes });
  }

  req.setTimeout(STALLED_AFTER_MS, () => req.destroy());
  const receive = multer({
    dest: (_req, _file, choose) => choose(null, folder),
    limits: { ...FORM_LIMITS, fileSize: maxBytes },
    streamHandler(_req, form) {
      let bytesRead = 0;
      req.on('data', ({ length }) => {
        bytesRead += length;
        if (bytesRead > mostToRead) req.destroy();
      });
      if (req.destroyed) form.destroy(new Error('The client left'));
      else req.pipe(form);
    },
  }).single('file');

  await promisify(receive)(req, res).catch(error => {
    throw refusalFor(error, maxBytes);
  });
  req.setTimeout(0);
  if (!req.file) throw invalid({ file: { code: 'required' } });
  return req.file.path;
}
