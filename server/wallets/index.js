export { presentWallet } from './present.js';
export { walletReview } from './review.js';
export { routes } from './routes.js';
export { walletsOf } from './wallets.js';
