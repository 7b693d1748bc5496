import type { ScreenProtection } from '@/platform/screenProtection';

export class FakeScreenProtection implements ScreenProtection {
  isAppSwitcherCovered = false;
  private readonly blockingKeys = new Set<string>();

  get isCaptureBlocked(): boolean {
    return this.blockingKeys.size > 0;
  }

  async setCaptureBlocked(key: string, isBlocked: boolean): Promise<void> {
    if (isBlocked) this.blockingKeys.add(key);
    else this.blockingKeys.delete(key);
  }

  async setAppSwitcherCovered(isCovered: boolean): Promise<void> {
    this.isAppSwitcherCovered = isCovered;
  }
}
