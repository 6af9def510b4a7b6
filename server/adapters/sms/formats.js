const fields = {
  usualTemplate: 'to={to}&text={text}',
  fill: (template, fillValue) =>
    new URLSearchParams(
      Array.from(new URLSearchParams(template), ([name, value]) => [
        name,
        fillValue(value),
      ]),
    ).toString(),
};

/**
 * The ways in which gateways take a text. A template is parsed before its values are filled in, so
 * nothing in a text can change the shape of the request.
 */
export const FORMATS = {
  json: {
    contentType: 'application/json',
    usualTemplate: '{"to":"{to}","text":"{text}"}',
    fill: (template, fillValue) =>
      JSON.stringify(JSON.parse(template), (_name, value) =>
        typeof value === 'string' ? fillValue(value) : value,
      ),
  },
  form: { ...fields, contentType: 'application/x-www-form-urlencoded' },
  query: fields,
};
