const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBundleSettings } = require('./bundleSettings');

const CORE_PREFIX = '#core/';
const core = path.resolve(__dirname, '../core');
const { apiUrl, pushChannel } = readBundleSettings(process.env);

const locate = name => {
  if (name === '#push-channel') {
    return pushChannel;
  }
  return name.startsWith(CORE_PREFIX)
    ? path.join(core, name.slice(CORE_PREFIX.length))
    : name;
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel checks the settings and writes API_URL in, so its cache is good for these only.
  cacheVersion: `${apiUrl} ${pushChannel}`,
  watchFolders: [core, path.dirname(pushChannel)],
  resolver: {
    // Lets files outside this folder find Babel's helpers and the app's libraries.
    nodeModulesPaths: [path.join(__dirname, 'node_modules')],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, locate(name), platform),
  },
});
