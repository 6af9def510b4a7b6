export { startBayana } from './bayana.js';
export { createClient, ok, refused } from './client.js';
export { createDatabase } from './database.js';
export { eventually } from './eventually.js';
export { runCommand, spawnServer } from './processes.js';
export { campaignBody, donationBody, newPhone, withKey } from './scenes.js';
export { watch } from './watch.js';
