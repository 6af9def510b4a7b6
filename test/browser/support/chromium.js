import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findOnPath = () =>
  NAMES.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(folder =>
      path.join(folder, name),
    ),
  ).find(file => fs.existsSync(file));

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath) {
    throw new Error(
      'The browser tests need Chromium. Install it, or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
}
