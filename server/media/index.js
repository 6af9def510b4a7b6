import { clearUnattached } from './unattached.js';

export { digestOfMedia, mediaFolder } from './files.js';
export { flush } from './flush.js';
export { routes } from './routes.js';
export { attachMedia } from './unattached.js';
export {
  coverUrl,
  isImage,
  mediaUrl,
  presentPhoto,
  thumbUrl,
  urlsOf,
} from './urls.js';

export const jobs = [clearUnattached];
