import type { Unsubscribe } from '@/platform/clock';
import type { FileVersion } from '@/services/files/writeFiles';
import { isInterruption } from '@/services/transfer/transferOptions';

import { FileDriver } from '../testing/fileDriver';

/** A test device that can be killed in the middle of its database writes. */
export class SimulatedDevice extends FileDriver {
  /** The file in the device's editor. */
  openedVersion: FileVersion | null = null;
  private isKilled = false;
  private onKill: (() => void) | null = null;
  private cancelKill: Unsubscribe | null = null;

  get name(): string {
    return this.device.phone.deviceInfo.defaultName;
  }

  killAfterWrites(writeCount: number): void {
    let remainingCount = writeCount;
    this.cancelKill?.();
    this.cancelKill = this.device.phone.sqlite.writeListeners.add(() => {
      remainingCount -= 1;
      if (remainingCount <= 0) this.kill();
    });
  }

  kill(): void {
    this.cancelKill?.();
    this.isKilled = true;
    this.openedVersion = null;
    this.device.kill();
    this.onKill?.();
  }

  cancelScheduledKill(): void {
    this.cancelKill?.();
  }

  async relaunchIfKilled(): Promise<void> {
    if (!this.isKilled) return;
    this.isKilled = false;
    await this.device.restart();
  }

  /** Network faults may interrupt `task`. Any other error fails the run. */
  runInBackground(task: Promise<void>): void {
    task.catch((error: unknown) => {
      if (!isInterruption(error)) this.device.phone.reportError(error);
    });
  }

  /** Settles like `operation`, or resolves to null when a kill leaves it unfinished. */
  raceWithKill<Result>(operation: Promise<Result>): Promise<Result | null> {
    return Promise.race([operation, new Promise<null>((resolve) => (this.onKill = () => resolve(null)))]);
  }
}
