export { coverUrl, mediaUrl, presentPhoto, thumbUrl } from './urls.js';

export const routes = [];
