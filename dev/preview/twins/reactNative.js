// react-native-web, with the parts in which a browser differs from a phone replaced.
export * from 'react-native-web';
export { BackHandler } from './backHandler.js';
export { Image } from './Image.jsx';
export { Linking } from './linking.js';
export { NativeModules, TurboModuleRegistry } from './nativeModules.js';
export { Text, TextInput, useWindowDimensions } from './scaledText.jsx';

// Only Android has these. Libraries import them everywhere, and use them there.
export const PermissionsAndroid = {};
