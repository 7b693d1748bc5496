import type { Page } from '@playwright/test';

import type { Job } from '@/lib/jobs/jobTypes';
import type { MediaAsset } from '@/platform/mediaLibrary';
import type { ConnectionType } from '@/platform/network';
import type { ManualJobRequest } from '@/services/jobs/jobRunner';
import type { Login } from '@dev/logins';
import type { PreviewControls } from '@dev/preview/previewControls';

import { captureScreen } from './screenshots';

/** One phone of the preview, in a browser context of its own. */
export class PreviewDevice {
  constructor(
    readonly page: Page,
    readonly login: Login,
  ) {}

  /** Runs `action` in the page, so it can use no variable of the test but `argument`. */
  async control<Result, Argument = undefined>(
    action: (controls: PreviewControls, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const controls = await this.page.waitForFunction(() => window.copal, null, { timeout: 60_000 });
    return controls.evaluate(action as (controls: unknown, argument: unknown) => Result, argument);
  }

  /** Creates the account and its key without the screens. */
  signUp(): Promise<void> {
    return this.control((controls, login) => controls.signUp(login), this.login);
  }

  /** Signs in and unlocks without the screens. */
  signIn(): Promise<void> {
    return this.control((controls, login) => controls.signIn(login), this.login);
  }

  /** By default, backs up everything. Returns once the job has ended or waits. */
  runJob(request?: ManualJobRequest): Promise<Job> {
    return this.control((controls, value) => controls.runJob(value), request);
  }

  takePhoto(): Promise<MediaAsset> {
    return this.control((controls) => controls.takePhoto());
  }

  setConnectionType(connectionType: ConnectionType): Promise<void> {
    return this.control(({ phone }, value) => phone.network.setConnectionType(value), connectionType);
  }

  leaveInBackground(durationMs: number): Promise<void> {
    return this.control((controls, value) => controls.leaveInBackground(value), durationMs);
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.control(({ phone }, value) => phone.clock.jump(value), durationMs);
  }

  openDeepLink(url: string): Promise<void> {
    return this.control(({ phone }, value) => phone.deepLinks.openUrl(value), url);
  }

  /** Ends the app's process and launches it again. */
  async restart(): Promise<void> {
    await this.control(({ storage }) => storage.flush());
    await this.page.reload();
    await this.control(({ app }) => app.launch());
  }

  capture(name: string): Promise<void> {
    return captureScreen(this.page, name);
  }
}
