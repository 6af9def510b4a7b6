import { existsSync } from 'node:fs';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { transformWithOxc } from 'vite';

export const APP_PATH = '/app/';

const here = file => path.resolve(import.meta.dirname, file);

// Libraries not listed here run their own JavaScript, over twins/nativeModules.js.
const REPLACED = {
  'react-native': 'twins/reactNative.js',
  'react-native-get-random-values': 'twins/getRandomValues.js',
  'react-native-image-picker': 'twins/imagePicker.js',
  '@react-native-community/datetimepicker': 'twins/DateTimePicker.jsx',
  '@react-native-community/netinfo': 'twins/netInfo.js',
  '@react-native-documents/picker': 'twins/documentPicker.js',
  '#push-channel': '../push/pollingChannel.js',
};

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const SHIPS_JSX =
  /node_modules\/react-native-(progress|toast-message)\/.*\.js$/;

const librariesWithJsx = {
  name: 'libraries-with-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: SHIPS_JSX },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

// React Navigation would follow the address bar here. A phone has deep links and a back button.
const phoneNavigation = {
  name: 'phone-navigation',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\.\/use(Linking|BackButton|DocumentTitle)$/ },
    handler(name, importer) {
      const file = path.resolve(path.dirname(importer), `${name}.native.js`);
      return existsSync(file) ? file : null;
    },
  },
};

// As in Metro, the PushChannel finds its libraries among the app's.
const appLibraries = {
  name: 'app-libraries',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^[@a-z]/ },
    handler(name, importer, options) {
      return importer?.includes('/dev/push/')
        ? this.resolve(name, here('../../app/index.js'), options)
        : null;
    },
  },
};

/** Vite's settings for running app/ in a browser, as a dev server or as a static build. */
export const viteConfig = ({ development }) => ({
  configFile: false,
  root: here('.'),
  base: APP_PATH,
  logLevel: 'error',
  clearScreen: false,
  plugins: [librariesWithJsx, phoneNavigation, appLibraries, react()],
  define: {
    global: 'globalThis',
    __DEV__: String(development),
    'process.env.API_URL': 'location.origin',
  },
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      ...Object.entries(REPLACED).map(([name, file]) => ({
        find: new RegExp(`^${name}$`),
        replacement: here(file),
      })),
      { find: '#core', replacement: here('../../core') },
      {
        // The twins live outside app/, and must share its copy of React.
        find: /^(react|react-dom|react-native-web)(?=\/jsx|$)/,
        replacement: here('../../app/node_modules/$1'),
      },
    ],
  },
  optimizeDeps: {
    // The libraries and the app must see one and the same react-native.
    include: ['react-native'],
    rolldownOptions: {
      plugins: [phoneNavigation],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
});
