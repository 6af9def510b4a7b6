const runtime = require('@babel/runtime/package.json');
const { readBundleSettings } = require('./bundleSettings');

module.exports = api => {
  // Metro tells only Babel whether a bundle is a release, so its stricter rules apply here.
  const release = !api.env(['development', 'test']);
  const { apiUrl } = readBundleSettings(process.env, { release });

  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        // Told the runtime's version, Babel imports its newer helpers instead of copying them into each file.
        { enableBabelRuntime: runtime.version },
      ],
    ],
    plugins: [['transform-define', { 'process.env.API_URL': apiUrl }]],
  };
};
