/** A phone carries its own code, so there is nothing to keep. */
export function keepAppForOffline(): void {}
