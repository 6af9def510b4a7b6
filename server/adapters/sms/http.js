import { randomUUID } from 'node:crypto';
import { request } from 'undici';
import { FORMATS } from './formats.js';

/** Sends texts through any gateway that the settings can describe. */
export function createHttpSms(settings) {
  const { contentType, fill } = FORMATS[settings.SMS_FORMAT];
  const headers = { 'content-type': contentType, ...settings.SMS_HEADERS };

  return {
    async send({ to, text, signal }) {
      const values = {
        to: settings.SMS_KEEP_PLUS ? to : to.slice(1),
        text,
        id: randomUUID(),
      };
      const payload = fill(settings.SMS_TEMPLATE, value =>
        value.replace(/\{(to|text|id)\}/g, (_, name) => values[name]),
      );
      const url = new URL(settings.SMS_URL);
      if (!contentType) url.search += url.search ? `&${payload}` : payload;

      const { statusCode, body } = await request(url, {
        method: settings.SMS_METHOD,
        headers,
        body: contentType && payload,
        signal,
      });
      // A reply may repeat the request, key and all, so it stays out of errors and logs.
      const reply = await body.text();
      if (statusCode >= 300)
        throw new Error(`the gateway answered ${statusCode}`);
      if (settings.SMS_SENT_PATTERN?.test(reply) === false)
        throw new Error("the gateway's reply did not match SMS_SENT_PATTERN");
    },
  };
}
