const fs = require('node:fs');
const path = require('node:path');

const DEV_FOLDER = path.resolve(__dirname, '../dev') + path.sep;
const NO_PUSH_CHANNEL = 'src/config/noPushChannel.js';

const readApiUrl = (text, release) => {
  if (!text) {
    throw new Error(
      "API_URL is not set. Set it to the server's address, such as https://api.example.org.",
    );
  }
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!['http:', 'https:'].includes(url?.protocol)) {
    throw new Error(`API_URL must be a web address, and "${text}" is not.`);
  }
  if (release && url.protocol !== 'https:') {
    throw new Error('API_URL must start with https:// in a release.');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
};

const readPushChannel = (text, release) => {
  const file = path.resolve(__dirname, text || NO_PUSH_CHANNEL);
  if (release && file.startsWith(DEV_FOLDER)) {
    throw new Error('PUSH_CHANNEL cannot name a module in dev/ in a release.');
  }
  if (!fs.existsSync(file)) {
    throw new Error(`PUSH_CHANNEL names ${file}, which does not exist.`);
  }
  return file;
};

/**
 * The two settings that are fixed when the app is bundled. PUSH_CHANNEL is
 * read relative to this folder, since Gradle and Xcode each bundle from their own.
 */
const readBundleSettings = (env, { release = false } = {}) => ({
  apiUrl: readApiUrl(env.API_URL?.trim(), release),
  pushChannel: readPushChannel(env.PUSH_CHANNEL?.trim(), release),
});

module.exports = { readBundleSettings };
