export { drawReceipt as receipt } from './receipt.js';
export { drawStatement as statement } from './statement.js';
