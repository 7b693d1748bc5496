import type { BackgroundScheduler } from '@/platform/backgroundScheduler';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isEnabled = false;

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
