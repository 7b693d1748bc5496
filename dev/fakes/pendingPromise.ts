/** Returns a promise that never settles. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}
