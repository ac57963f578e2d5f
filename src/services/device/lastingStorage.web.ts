/** Asks the browser not to evict the database when it runs short of space. */
export async function requestLastingStorage(): Promise<void> {
  await navigator.storage.persist();
}
