import type { JobState } from './jobTypes';

export type JobEvent =
  | 'start'
  /** Something outside the job stopped it: a job of higher priority, a deadline, the end of the session. */
  | 'interrupt'
  | 'waitForNetwork'
  | 'pause'
  | 'resume'
  | 'cancel'
  | 'complete'
  | 'fail';

const TRANSITIONS: Record<JobState, Partial<Record<JobEvent, JobState>>> = {
  queued: { start: 'running', waitForNetwork: 'waitingNetwork', pause: 'paused', cancel: 'cancelled' },
  running: {
    // A job is found in this state after the process was killed.
    start: 'running',
    interrupt: 'queued',
    waitForNetwork: 'waitingNetwork',
    pause: 'paused',
    cancel: 'cancelled',
    complete: 'done',
    fail: 'failed',
  },
  waitingNetwork: {
    start: 'running',
    waitForNetwork: 'waitingNetwork',
    resume: 'queued',
    pause: 'paused',
    cancel: 'cancelled',
  },
  paused: { resume: 'queued', cancel: 'cancelled' },
  done: {},
  failed: {},
  cancelled: {},
};

export const UNFINISHED_STATES: JobState[] = ['queued', 'running', 'waitingNetwork', 'paused'];

/** Returns null when `event` does not apply in `state`, as when a job completes just after a cancel. */
export function getNextState(state: JobState, event: JobEvent): JobState | null {
  return TRANSITIONS[state][event] ?? null;
}

export function isFinishedState(state: JobState): boolean {
  return !UNFINISHED_STATES.includes(state);
}
