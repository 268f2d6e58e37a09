/** A browser hands files over in memory, and keeps no copies for the app. */
export function emptyCache(): void {}
