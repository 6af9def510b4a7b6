import { randomUUID } from 'node:crypto';

/** Calls the real API, and throws on any refusal. */
function apiClient(url, accessToken) {
  async function call(method, path, body) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        'idempotency-key': randomUUID(),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  }

  return {
    get: path => call('GET', path),
    post: (path, body = {}) => call('POST', path, body),
    patch: (path, body) => call('PATCH', path, body),
    async upload(file, kind = 'photo') {
      const form = new FormData();
      form.append('file', await file, 'demo');
      return (await call('POST', `/media?kind=${kind}`, form)).key;
    },
  };
}

/** Signs up as a person would: by the code in their text, then a profile. */
export async function signUp({ url, sms }, { phone, displayName, region }) {
  const nobody = apiClient(url);
  await nobody.post('/auth/otp', { phone });
  const code = sms.codeFor(phone);
  const { accessToken } = await nobody.post('/auth/verify', { phone, code });
  const client = apiClient(url, accessToken);
  await client.patch('/me', { displayName, region, language: 'en' });
  return { ...client, phone };
}
