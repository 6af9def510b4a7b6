import { gzipSync } from 'node:zlib';
import { sha256 } from '../sha256.js';

const WORTH_COMPRESSING_BYTES = 1024;

class JsonReply {
  #gzipped;
  #etag;

  constructor(status, value) {
    this.status = status;
    this.body = Buffer.from(JSON.stringify(value));
  }

  get etag() {
    return (this.#etag ??= `W/"${sha256(this.body).slice(0, 24)}"`);
  }

  get gzipped() {
    return (this.#gzipped ??= gzipSync(this.body));
  }
}

/** For a handler whose status varies, such as 200 for a repeat and 201 otherwise. */
export const withStatus = (status, value) => new JsonReply(status, value);

/** A reply for many requests to share: it is serialised, tagged and compressed once. */
export const prepareJson = value => new JsonReply(200, value);

export function sendJson(req, res, result, status = 200) {
  const reply =
    result instanceof JsonReply ? result : new JsonReply(status, result);
  // The app keeps its own cache, which it can clear at sign-out. Nothing else may keep a copy.
  res.setHeader('Cache-Control', 'no-store');

  if (req.method === 'GET' && reply.status === 200) {
    res.setHeader('ETag', reply.etag);
    // Not `req.fresh`: fetch adds "no-cache" to each conditional request, which would defeat it.
    if (req.headers['if-none-match']?.includes(reply.etag.slice(2))) {
      res.writeHead(304).end();
      return;
    }
  }

  let { body } = reply;
  if (body.length >= WORTH_COMPRESSING_BYTES && req.acceptsEncodings('gzip')) {
    body = reply.gzipped;
    res.setHeader('Content-Encoding', 'gzip');
  }
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', body.length);
  res.writeHead(reply.status).end(body);
}
