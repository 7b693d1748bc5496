import { Semaphore } from 'async-mutex';

import type { AccountContext } from '@/services/account/accountContext';

const PARTS_IN_FLIGHT = 4;

type Direction = 'upload' | 'download';

const slotsByContext = new WeakMap<AccountContext, Record<Direction, Semaphore>>();

function getSlots(context: AccountContext, direction: Direction): Semaphore {
  const slots = slotsByContext.get(context) ?? {
    upload: new Semaphore(PARTS_IN_FLIGHT),
    download: new Semaphore(PARTS_IN_FLIGHT),
  };
  slotsByContext.set(context, slots);
  return slots[direction];
}

/**
 * Runs `runTask` for each input in one of the account's slots, which bound requests and memory across
 * all transfers. After a failure no further task starts, and the running ones end before it is thrown.
 * A task that must keep the input order awaits `previousTask`.
 */
export async function runInSlots<Input>(
  context: AccountContext,
  direction: Direction,
  inputs: readonly Input[],
  runTask: (input: Input, previousTask: Promise<void>) => Promise<void>,
): Promise<void> {
  const slots = getSlots(context, direction);
  const tasks: Promise<void>[] = [];
  let hasFailed = false;
  for (const input of inputs) {
    const [, releaseSlot] = await slots.acquire();
    if (hasFailed) {
      releaseSlot();
      break;
    }
    const task = runTask(input, tasks.at(-1) ?? Promise.resolve());
    tasks.push(task);
    task.then(releaseSlot, () => {
      hasFailed = true;
      releaseSlot();
    });
  }
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
