import { Semaphore } from 'async-mutex';

import type { BufferProvider } from '@/lib/bytes/concatBytes';
import type { AccountContext } from '@/services/account/accountContext';

const PARTS_IN_FLIGHT = 4;

type Direction = 'upload' | 'download';

interface SlotPool {
  semaphore: Semaphore;
  /** A new buffer for every part would cost a full garbage collection every few parts. */
  freeBuffers: Uint8Array<ArrayBuffer>[];
}

export interface RequestSlot {
  /** A task that must keep the input order awaits this. */
  previousTask: Promise<void>;
  /** Returns memory with arbitrary content, which another task reuses once this one has ended. */
  getBuffer: BufferProvider;
}

const poolsByContext = new WeakMap<AccountContext, Record<Direction, SlotPool>>();

function createPool(): SlotPool {
  return { semaphore: new Semaphore(PARTS_IN_FLIGHT), freeBuffers: [] };
}

function getPool(context: AccountContext, direction: Direction): SlotPool {
  const pools = poolsByContext.get(context) ?? { upload: createPool(), download: createPool() };
  poolsByContext.set(context, pools);
  return pools[direction];
}

/**
 * Runs `runTask` for each input in one of the account's slots, which bound requests and memory across
 * all transfers. After a failure no further task starts, and the running ones end before it is thrown.
 */
export async function runInSlots<Input>(
  context: AccountContext,
  direction: Direction,
  inputs: readonly Input[],
  runTask: (input: Input, slot: RequestSlot) => Promise<void>,
): Promise<void> {
  const { semaphore, freeBuffers } = getPool(context, direction);
  const tasks: Promise<void>[] = [];
  let hasFailed = false;

  async function runInAcquiredSlot(input: Input, previousTask: Promise<void>): Promise<void> {
    let buffer = freeBuffers.pop() ?? new Uint8Array();

    function getBuffer(byteCount: number): Uint8Array<ArrayBuffer> {
      if (buffer.length < byteCount) buffer = new Uint8Array(byteCount);
      return buffer.subarray(0, byteCount);
    }

    try {
      await runTask(input, { previousTask, getBuffer });
    } catch (error) {
      hasFailed = true;
      throw error;
    } finally {
      freeBuffers.push(buffer);
      semaphore.release();
    }
  }

  for (const input of inputs) {
    await semaphore.acquire();
    if (hasFailed) {
      semaphore.release();
      break;
    }
    const task = runInAcquiredSlot(input, tasks.at(-1) ?? Promise.resolve());
    tasks.push(task);
    // The rejection is thrown below, and must not count as unhandled until then.
    void Promise.allSettled([task]);
  }
  await Promise.allSettled(tasks);
  if (semaphore.getValue() === PARTS_IN_FLIGHT) freeBuffers.length = 0;
  await Promise.all(tasks);
}
