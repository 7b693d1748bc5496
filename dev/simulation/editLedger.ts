import { computeSha256 } from '../node/sha256';

/**
 * Knows which texts must exist in the end, independently of how sync works: every saved text,
 * unless a user who had it in front of them replaced or deleted it.
 */
export class EditLedger {
  private readonly savedTexts = new Set<string>();
  private readonly discardedHashes = new Set<string>();
  private readonly deletingDevices = new Map<string, Set<string>>();

  recordSave(text: string): void {
    this.savedTexts.add(text);
  }

  /** The content was replaced by an edit, or deleted for good. */
  recordDiscard(sha256: string): void {
    this.discardedHashes.add(sha256);
  }

  recordDelete(sha256: string, deviceName: string): void {
    this.deletingDevices.set(sha256, (this.deletingDevices.get(sha256) ?? new Set<string>()).add(deviceName));
  }

  /** Takes back the device's own delete. Against another device's delete, either outcome is right. */
  recordUndelete(sha256: string, deviceName: string): void {
    this.deletingDevices.get(sha256)?.delete(deviceName);
  }

  getRequiredTexts(): string[] {
    return [...this.savedTexts].filter((text) => {
      const sha256 = computeSha256(text);
      return !this.discardedHashes.has(sha256) && !this.deletingDevices.get(sha256)?.size;
    });
  }
}
