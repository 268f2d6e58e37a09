/** Every Apple Watch that a member has owned is this one source, whatever it was named. */
export const APPLE_WATCH = 'Apple Watch';
