/** A phone runs one copy of the app, so its storage is always ours. */
export const claimStorage = (): Promise<void> => Promise.resolve();
