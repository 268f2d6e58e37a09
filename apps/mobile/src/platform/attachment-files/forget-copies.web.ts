/** A browser reads a picked file in place, and keeps no copy. */
export function forgetCopies(): void {}
