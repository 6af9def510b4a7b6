import { z } from 'zod';
import { setting } from '../../settings.js';
import { FORMATS } from './formats.js';

export const isHttp = ({ SMS_ADAPTER = 'http' }) => SMS_ADAPTER === 'http';

const oneOf = choices =>
  z.enum(choices, setting.must(`be one of ${choices.join(', ')}`));

/** Text that `read` makes a value of. It refuses by throwing or by returning false. */
const readable = (expectation, read) =>
  z.string().transform((text, context) => {
    try {
      const value = read(text);
      if (value) return value;
    } catch {
      // The parser's own message would repeat the setting, which may hold a key.
    }
    context.addIssue(`must ${expectation}`);
    return z.NEVER;
  });

function hasBothPlaces(format, template) {
  let values = '';
  format.fill(template, value => (values += value));
  return values.includes('{to}') && values.includes('{text}');
}

function httpSettings(env) {
  const isGet = env.SMS_METHOD?.toUpperCase() === 'GET';
  const formats = isGet ? ['query'] : Object.keys(FORMATS);
  const format =
    FORMATS[
      formats.find(name => name === env.SMS_FORMAT?.toLowerCase()) ?? formats[0]
    ];

  return {
    SMS_URL: setting.url(),
    SMS_METHOD: z
      .string()
      .toUpperCase()
      .pipe(oneOf(['POST', 'PUT', 'GET']))
      .default('POST'),
    SMS_FORMAT: z
      .string()
      .toLowerCase()
      .pipe(oneOf(formats))
      .default(formats[0]),
    SMS_HEADERS: readable('be a JSON object of header names and values', text =>
      Object.fromEntries(new Headers(JSON.parse(text))),
    ).prefault('{}'),
    SMS_TEMPLATE: readable(
      `hold {to} and {text}, like ${format.usualTemplate}`,
      text => hasBothPlaces(format, text) && text,
    ).prefault(format.usualTemplate),
    SMS_KEEP_PLUS: z.stringbool(setting.must('be true or false')).default(true),
    SMS_SENT_PATTERN: readable(
      'be a regular expression',
      text => new RegExp(text),
    ).optional(),
  };
}

export const smsSettings = env => ({
  SMS_ADAPTER: setting.text().default('http'),
  SMS_TIMEOUT_MS: setting.whole(1).default(10_000),
  ...(isHttp(env) && httpSettings(env)),
});
