import { fileSystem } from './fileSystem.js';
import { imageResizer } from './imageResizer.js';
import { keychain } from './keychain.js';
import { share } from './share.js';
import { transfers } from './transfers.js';

// These libraries run unchanged, checks and errors included. Only their native halves are twins.
export const NativeModules = {
  ImageResizer: imageResizer,
  ReactNativeFs: { ...fileSystem, ...transfers },
  RNKeychainManager: keychain,
  RNShare: share,
};

export const TurboModuleRegistry = {
  get: name => NativeModules[name] ?? null,
  getEnforcing(name) {
    if (!NativeModules[name]) {
      throw new Error(`The preview has no twin of the native module ${name}.`);
    }
    return NativeModules[name];
  },
};
