import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { BLOCK_DURATION_MS, MAX_FAILURE_COUNT } from '@/lib/lock/lockPolicy';
import type { Unsubscribe } from '@/platform/clock';
import type { Platform } from '@/platform/platform';

import { startCountdown } from './countdown';
import {
  createPasscodeRecord,
  isPasscodeCorrect,
  passcodeSecret,
  type PasscodeRecord,
} from './passcodeRecord';

export interface LockState {
  isEnabled: boolean;
  isBiometricsEnabled: boolean;
  isLocked: boolean;
  /** False in the app switcher and in the background. */
  isAppActive: boolean;
  remainingAttemptCount: number;
  /** Above 0 while input is blocked. */
  blockedSeconds: number;
}

export interface LockService {
  state: StoreApi<LockState>;
  /** Reads the stored passcode, and locks if there is one. */
  load(): Promise<void>;
  /** Unlocks if `passcode` is correct. Returns false for a wrong one, and for any while input is blocked. */
  enterPasscode(passcode: string): Promise<boolean>;
  unlockWithBiometrics(promptMessage: string): Promise<void>;
  setPasscode(passcode: string): Promise<void>;
  removePasscode(): Promise<void>;
  setBiometricsEnabled(isEnabled: boolean): Promise<void>;
  stop(): void;
}

function describeRecord(record: PasscodeRecord | null) {
  return {
    isEnabled: record !== null,
    isBiometricsEnabled: record?.isBiometricsEnabled ?? false,
    remainingAttemptCount: MAX_FAILURE_COUNT - (record?.failureCount ?? 0),
  };
}

export function createLockService(platform: Platform): LockService {
  const { biometrics, cipher, clock, secureStore } = platform;
  const state = createStore<LockState>(() => ({
    ...describeRecord(null),
    isLocked: false,
    isAppActive: true,
    blockedSeconds: 0,
  }));
  const mutex = new Mutex();
  let cancelCountdown: Unsubscribe | undefined;

  /** Applies `changes` to the stored record, if there still is one. The caller holds `mutex`. */
  async function updateRecord(changes: Partial<PasscodeRecord>): Promise<void> {
    const record = await passcodeSecret.get(secureStore);
    if (record === null) return;
    await passcodeSecret.set(secureStore, { ...record, ...changes });
    state.setState(describeRecord({ ...record, ...changes }));
  }

  /** The stored `failureCount` stays at its maximum until the block ends, so a restart begins it again. */
  function startBlock(): void {
    cancelCountdown = startCountdown(clock, BLOCK_DURATION_MS, (blockedSeconds) => {
      state.setState({ blockedSeconds });
      if (blockedSeconds > 0) return;
      mutex.runExclusive(() => updateRecord({ failureCount: 0 })).catch(platform.reportError);
    });
  }

  async function load(): Promise<void> {
    const record = await passcodeSecret.get(secureStore);
    cancelCountdown?.();
    state.setState({ ...describeRecord(record), isLocked: record !== null, blockedSeconds: 0 });
    if (state.getState().remainingAttemptCount <= 0) startBlock();
  }

  async function unlock(): Promise<void> {
    await updateRecord({ failureCount: 0 });
    state.setState({ isLocked: false });
  }

  async function enterPasscode(passcode: string): Promise<boolean> {
    const record = await passcodeSecret.get(secureStore);
    if (record === null || state.getState().blockedSeconds > 0) return false;
    // Counted before the comparison, so that ending the process cannot undo an attempt.
    await updateRecord({ failureCount: record.failureCount + 1 });
    const isCorrect = await isPasscodeCorrect(cipher, record, passcode);
    if (isCorrect) await unlock();
    else if (state.getState().remainingAttemptCount <= 0) startBlock();
    return isCorrect;
  }

  async function unlockWithBiometrics(promptMessage: string): Promise<void> {
    const { isBiometricsEnabled, blockedSeconds } = state.getState();
    if (isBiometricsEnabled && blockedSeconds === 0 && (await biometrics.authenticate(promptMessage)))
      await unlock();
  }

  async function setPasscode(passcode: string): Promise<void> {
    const record = await createPasscodeRecord(cipher, passcode, state.getState().isBiometricsEnabled);
    await passcodeSecret.set(secureStore, record);
    state.setState(describeRecord(record));
  }

  async function removePasscode(): Promise<void> {
    await passcodeSecret.remove(secureStore);
    await load();
  }

  return {
    state,
    load: () => mutex.runExclusive(load),
    enterPasscode: (passcode) => mutex.runExclusive(() => enterPasscode(passcode)),
    unlockWithBiometrics: (promptMessage) => mutex.runExclusive(() => unlockWithBiometrics(promptMessage)),
    setPasscode: (passcode) => mutex.runExclusive(() => setPasscode(passcode)),
    removePasscode: () => mutex.runExclusive(removePasscode),
    setBiometricsEnabled: (isBiometricsEnabled) =>
      mutex.runExclusive(() => updateRecord({ isBiometricsEnabled })),
    stop: () => cancelCountdown?.(),
  };
}
