export { openDatabase } from './db/database';
export { startServer } from './server';
export { readSettings } from './settings';
