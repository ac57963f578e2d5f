/** A phone keeps an app's documents until the app is removed, without being asked. */
export async function requestLastingStorage(): Promise<void> {}
