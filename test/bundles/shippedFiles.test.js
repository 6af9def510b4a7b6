import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from './support.js';

const MOBILE_NUMBER =
  /(?<![\w.])(\+?255[ -]?|0)?[67]\d\d[ -]?\d{3}[ -]?\d{3}(?!\w)/;
const FIXED_CODE = /['"`]\d{6}['"`]|code\w*\s*[=:]+\s*\d{6}\b/i;

const lines = ['core', 'server', 'app/src']
  .flatMap(folder =>
    fs
      .readdirSync(path.join(ROOT, folder), { recursive: true })
      .map(name => path.join(folder, name)),
  )
  .concat('app/App.jsx', 'app/index.js')
  .filter(file => /\.(jsx?|json|html)$/.test(file))
  .flatMap(file =>
    fs
      .readFileSync(path.join(ROOT, file), 'utf8')
      .split('\n')
      .map(text => ({ file, text })),
  );

for (const [name, pattern, examples] of [
  [
    'a phone number',
    MOBILE_NUMBER,
    ["'+255754123456'", 'such as 0754 123 456.'],
  ],
  [
    'a fixed sign-in code',
    FIXED_CODE,
    ["typed === '123456'", 'const code = 123456;'],
  ],
]) {
  test(`no shipped file holds ${name}`, () => {
    examples.forEach(example => assert.match(example, pattern));
    assert.deepEqual(
      lines.filter(({ text }) => pattern.test(text)),
      [],
    );
  });
}
