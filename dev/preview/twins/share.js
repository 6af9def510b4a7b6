import { download } from '../phone/browserFiles.js';
import { phone } from '../phone/controls.js';
import { CACHES, nameOf, readUri, uriOf } from '../phone/disk.js';
import { showSystemNotice } from '../phone/systemNotice.js';

const shareFile = async uri => {
  // The library's Android file provider reaches no other folder of the app's.
  if (!uri.startsWith(uriOf(`${CACHES}/`))) {
    throw new Error(`Failed to find configured root that contains ${uri}`);
  }
  return download(decodeURI(nameOf(uri)), await readUri(uri));
};

export const share = {
  getConstants: () => ({}),
  async open(options) {
    const addresses = options.urls ?? (options.url ? [options.url] : []);
    const files = await Promise.all(
      addresses.filter(address => !/^https?:/.test(address)).map(shareFile),
    );
    phone.shared.push({ ...options, files });
    showSystemNotice(
      ['Shared:', options.message, ...addresses].filter(Boolean).join('\n'),
    );
    return { success: true, message: 'preview' };
  },
};
