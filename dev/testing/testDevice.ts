import type { SqlJsStatic } from 'sql.js';

import type { Job } from '@/lib/jobs/jobTypes';
import { createSelection, type Selection } from '@/lib/jobs/selection';
import type { Platform } from '@/platform/platform';
import type { AccountContext } from '@/services/account/accountContext';
import type { AccountServices } from '@/services/account/accountServices';
import { type AppServices, createAppServices } from '@/services/appServices';
import type { ManualJobRequest } from '@/services/jobs/jobRunner';

import { getAccountServices, signInDevice, signUpDevice } from '../accountSetup';
import type { FakeApi } from '../fakeApi/fakeApi';
import type { FakeClock } from '../fakes/fakeClock';
import type { Login } from '../logins';
import { runJob } from '../runJob';
import { type AppProcess, startAppProcess } from './appProcess';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

export interface TestDeviceOptions extends TestPhoneOptions {
  /** Whether the app also does its automatic work, as in the foreground. By default it does not. */
  isStarted?: boolean;
  /** False leaves the app at Welcome. */
  isSignedIn?: boolean;
}

/** What the devices of one test share. */
interface TestEnvironment {
  server: FakeApi;
  serverClock: FakeClock;
  sqlJs: SqlJsStatic;
}

/** The real services on a phone made of fakes. */
export class TestDevice {
  readonly phone: TestPhone;
  readonly clock: FakeClock;
  readonly server: FakeApi;
  private running: { process: AppProcess; app: AppServices };

  constructor(
    private readonly environment: TestEnvironment,
    readonly login: Login,
    private readonly options: TestDeviceOptions,
  ) {
    this.server = environment.server;
    this.clock = environment.serverClock.fork();
    this.phone = createTestPhone(environment.sqlJs, this.clock, this.server.fetch, options);
    this.running = this.startProcess();
  }

  /** The services of the current process: `restart` replaces them. */
  get app(): AppServices {
    return this.running.app;
  }

  get platform(): Platform {
    return this.app.platform;
  }

  /** Throws unless the device is signed in. */
  get services(): AccountServices {
    return getAccountServices(this.app);
  }

  get context(): AccountContext {
    return this.services.context;
  }

  async launch(): Promise<void> {
    await this.waitFor(this.app.launch());
    if (this.options.isStarted) this.app.start();
    await this.clock.waitUntilIdle();
  }

  async signUp(login = this.login): Promise<void> {
    await this.waitFor(signUpDevice(this.app, login));
  }

  async signIn(login = this.login): Promise<void> {
    await this.waitFor(signInDevice(this.app, login));
  }

  /** Returns another phone on the same server and account. */
  async linkDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
    const device = new TestDevice(this.environment, this.login, { name: 'Phone B', ...options });
    await device.launch();
    if (options.isSignedIn ?? true) await device.signIn();
    return device;
  }

  /** Ends the process at once. The stores keep what was committed, and pending promises never settle. */
  kill(): void {
    this.running.process.kill();
    this.phone.sqlite.closeConnection();
  }

  /** Kills the process, and launches a new one on the same stores. */
  async restart(): Promise<void> {
    this.kill();
    this.running = this.startProcess();
    await this.launch();
  }

  /** Keeps the phone's libraries, and on iOS the secure store. The app is then at Welcome. */
  async reinstall(): Promise<void> {
    const { deviceInfo, fileSystem, preferences, secureStore, sqlite } = this.phone;
    this.kill();
    await sqlite.remove();
    for (const uri of fileSystem.listFileUris()) await fileSystem.remove(uri);
    preferences.entries.clear();
    if (deviceInfo.operatingSystem === 'android') secureStore.entries.clear();
    await this.restart();
  }

  /** Awaits `promise`, and advances the clock whenever only a timer can make progress. */
  waitFor<T>(promise: Promise<T>): Promise<T> {
    return this.clock.advanceUntilSettled(promise);
  }

  runJob(request: ManualJobRequest): Promise<Job> {
    return this.waitFor(runJob(this.services, request));
  }

  runBackup(selection: Selection = createSelection()): Promise<Job> {
    return this.runJob({ type: 'backup', selection });
  }

  /** By default, restores everything from all devices. */
  runRestore(selection: Selection = createSelection(), sourceDeviceId: string | null = null): Promise<Job> {
    return this.runJob({ type: 'restore', sourceDeviceId, selection });
  }

  private startProcess(): { process: AppProcess; app: AppServices } {
    const process = startAppProcess(this.phone, () => this.clock.recordActivity());
    return { process, app: createAppServices(process.platform) };
  }
}
