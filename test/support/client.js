import assert from 'node:assert/strict';

/**
 * A caller of the API. Each method resolves to `{status, headers, body}`, where `body` is parsed
 * JSON, text, or a Buffer. A string, Buffer or FormData is sent as it is.
 */
export function createClient(url, accessToken) {
  async function send(method, path, body, headers = {}) {
    const isForm = body instanceof FormData;
    const isRaw = isForm || typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(new URL(path, url), {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined &&
          !isForm && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...Object.fromEntries(new Headers(headers)),
      },
    });
    const type = response.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = type.startsWith('text/') ? bytes.toString() : bytes;
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') ? JSON.parse(bytes) : text,
    };
  }

  return {
    send,
    get: (path, headers) => send('GET', path, undefined, headers),
    post: (path, body, headers) => send('POST', path, body, headers),
    patch: (path, body, headers) => send('PATCH', path, body, headers),
    delete: (path, headers) => send('DELETE', path, undefined, headers),
    /** The same caller, at another process. */
    at: server => createClient(server.url, accessToken),
  };
}

/** The body of a response that must have succeeded. */
export async function ok(request) {
  const { status, body } = await request;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** The error of a response that must have been refused in this way. */
export async function refused(request, status, code) {
  const response = await request;
  assert.deepEqual(
    [response.status, response.body.error?.code],
    [status, code],
    JSON.stringify(response.body),
  );
  return response.body.error;
}
