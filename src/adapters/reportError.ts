/** Writes to the device's log. Nothing leaves the phone. */
export function reportError(error: unknown): void {
  console.error(error);
}
