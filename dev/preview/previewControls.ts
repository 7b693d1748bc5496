import mime from 'mime';

import { hasErrorCode } from '@/lib/errors/appError';
import type { Job } from '@/lib/jobs/jobTypes';
import { createSelection } from '@/lib/jobs/selection';
import type { MediaAsset } from '@/platform/mediaLibrary';
import type { AccountServices } from '@/services/account/accountServices';
import { type AppServices, getAppServices } from '@/services/appServices';
import { runBackgroundTask } from '@/services/autoUpload/backgroundTask';
import type { ManualJobRequest } from '@/services/jobs/jobRunner';

import { getAccountServices, signInDevice, signUpDevice } from '../accountSetup';
import type { NamedFile } from '../fakes/fakeSystemUi';
import { DEMO_LOGIN, type Login } from '../logins';
import { runJob } from '../runJob';
import { setFontScale } from './fontScale';
import { PhoneStorage } from './phoneStorage';
import type { PreviewOptions } from './previewOptions';
import { createPreviewPhone, type PreviewPhone } from './previewPhone';
import { takePhoto } from './sampleData';

declare global {
  interface Window {
    /** Set once the phone is ready. The panel and Playwright both drive it. */
    copal?: PreviewControls;
  }
}

export class PreviewControls {
  readonly app: AppServices;
  readonly setFontScale = setFontScale;

  private constructor(
    readonly phone: PreviewPhone,
    readonly storage: PhoneStorage,
  ) {
    this.app = getAppServices(phone);
  }

  static async create(options: PreviewOptions): Promise<PreviewControls> {
    const storage = await PhoneStorage.open(options.device);
    return new PreviewControls(await createPreviewPhone(storage, options), storage);
  }

  /** Throws unless the device is signed in. */
  getServices(): AccountServices {
    return getAccountServices(this.app);
  }

  signUp(login: Login): Promise<void> {
    return signUpDevice(this.app, login);
  }

  signIn(login: Login): Promise<void> {
    return signInDevice(this.app, login);
  }

  async signInAsDemo(): Promise<void> {
    try {
      await this.signIn(DEMO_LOGIN);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_credentials')) throw error;
      await this.signUp(DEMO_LOGIN);
    }
  }

  runJob(request: ManualJobRequest = { type: 'backup', selection: createSelection() }): Promise<Job> {
    return runJob(this.getServices(), request);
  }

  async runBackgroundTask(): Promise<void> {
    await runBackgroundTask(this.app);
  }

  takePhoto(): Promise<MediaAsset> {
    return takePhoto(this.phone);
  }

  addMediaFiles(files: NamedFile[]): MediaAsset[] {
    return files.map(({ name, bytes }) => {
      const kind = mime.getType(name)?.startsWith('video/') ? 'video' : 'photo';
      const unknownFields = { width: null, height: null, durationMs: null };
      return this.phone.mediaLibrary.addAsset({ ...unknownFields, kind, fileName: name, content: bytes });
    });
  }

  /** Leaves the app, lets `durationMs` pass at once, and returns to it. */
  leaveInBackground(durationMs: number): void {
    const { appLifecycle, clock } = this.phone;
    appLifecycle.setState('inactive');
    appLifecycle.setState('background');
    clock.jump(durationMs);
    appLifecycle.setState('active');
  }
}
