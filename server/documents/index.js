export { formatDate, formatDateTime, PART_COLORS, qrCode } from './look.js';
export { routes } from './routes.js';
