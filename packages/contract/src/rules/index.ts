// Nothing here imports zod, so the app can use these at start-up.
export * from './age';
export * from './billing';
export * from './error-codes';
export * from './limits';
