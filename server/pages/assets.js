import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { errors } from '../http/index.js';
import { sha256 } from '../sha256.js';

const FOLDER = path.join(import.meta.dirname, 'public');

const ASSETS = new Map(
  readdirSync(FOLDER).map(name => [
    name,
    readFileSync(path.join(FOLDER, name)),
  ]),
);

/** Part of each asset's address, so that a browser can keep it until it changes. */
export const ASSETS_VERSION = sha256(Buffer.concat([...ASSETS.values()])).slice(
  0,
  8,
);

export const assetRoute = {
  method: 'get',
  path: '/assets/:name',
  summary: "The web pages' style sheet, script and icon",
  access: 'public',
  produces: '*/*',
  handle({ params: { name }, res }) {
    if (!ASSETS.has(name)) throw errors.notFound();
    res.set('Cache-Control', 'public, max-age=31536000, immutable');
    res.type(name).send(ASSETS.get(name));
  },
};
