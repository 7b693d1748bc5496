import type { Platform } from '@/platform/platform';

const reasonsByPlatform = new WeakMap<Platform, Set<string>>();

/** The screen stays on while any `reason` is enabled. */
export function setKeepAwake(platform: Platform, reason: 'job' | 'freeSpace', isEnabled: boolean): void {
  const reasons = reasonsByPlatform.get(platform) ?? new Set();
  reasonsByPlatform.set(platform, reasons);
  if (isEnabled) reasons.add(reason);
  else reasons.delete(reason);
  platform.power.setKeepAwake(reasons.size > 0).catch(platform.reportError);
}
