import { getNextState, type JobEvent } from './jobStateMachine';
import type { JobState } from './jobTypes';

const EVENTS: JobEvent[] = [
  'start',
  'interrupt',
  'waitForNetwork',
  'pause',
  'resume',
  'cancel',
  'complete',
  'fail',
];

function listAcceptedEvents(state: JobState): JobEvent[] {
  return EVENTS.filter((event) => getNextState(state, event) !== null);
}

test.each(['done', 'failed', 'cancelled'] as const)('a %s job accepts no event', (state) => {
  expect(listAcceptedEvents(state)).toEqual([]);
});

test('a paused job can only be resumed or cancelled', () => {
  expect(listAcceptedEvents('paused')).toEqual(['resume', 'cancel']);
});

test.each(['queued', 'waitingNetwork', 'paused'] as const)('a %s job cannot complete', (state) => {
  expect(getNextState(state, 'complete')).toBeNull();
});
