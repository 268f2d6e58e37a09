/** Resolves once this copy of the app may use the database files. A phone runs only one copy. */
export async function claimStorage(_onWait?: () => void): Promise<void> {}
