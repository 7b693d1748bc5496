import { createStore, type StoreApi } from 'zustand/vanilla';

import { feedCursor, isFeedComplete } from '@/database/items/feedProperties';
import { resetMirror } from '@/database/items/mirrorWrites';
import { getFeed, type FeedPage } from '@/lib/api/generated';
import { zFeedPage } from '@/lib/api/generated/zod.gen';
import { createSlicedValidator } from '@/lib/api/slicedValidator';
import { AppError, getErrorCode, hasErrorCode, throwIfAborted } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { createSerialTask } from '@/lib/time/serialTask';
import type { AccountContext } from '@/services/account/accountContext';

import { applyFeedPage } from './applyFeedPage';

/** Small, so that the first tiles appear early. */
const FIRST_PAGE_ROW_COUNT = 500;
/** A page's JSON is parsed without yielding, so its size bounds the stall of the JavaScript thread. */
const LATER_PAGE_ROW_COUNT = 1_000;

export interface FeedState {
  isPulling: boolean;
  /** Whether the mirror has reached the end of the feed, in this process or an earlier one. */
  hasLoaded: boolean;
  /** Why the last pull failed. */
  errorCode: ErrorCode | null;
}

export interface FeedReader {
  state: StoreApi<FeedState>;
  /** Resolves once a read that started after this call has reached the end of the feed. */
  pull(): Promise<void>;
  /** Waits for the current pull to end. */
  stop(): Promise<void>;
}

function fetchPage(context: AccountContext, since: string | undefined, limit: number): Promise<FeedPage> {
  const responseValidator = createSlicedValidator(context.platform.clock, zFeedPage, 'items');
  return getFeed({ client: context.api, query: { since, limit }, responseValidator });
}

async function readToEnd(context: AccountContext): Promise<void> {
  let page = await fetchPage(context, await feedCursor.get(context.database), FIRST_PAGE_ROW_COUNT);
  while (page.hasMore) {
    // The next page downloads while this one is decrypted. Both settle before either error is thrown.
    const steps = [
      fetchPage(context, page.cursor, LATER_PAGE_ROW_COUNT),
      applyFeedPage(context, page),
    ] as const;
    await Promise.allSettled(steps);
    const [nextPage] = await Promise.all(steps);
    if (nextPage.hasMore && nextPage.revision <= page.revision) {
      throw new AppError('unexpected_response', `The feed did not advance past revision ${page.revision}`);
    }
    page = nextPage;
  }
  await applyFeedPage(context, page);
}

export function createFeedReader(context: AccountContext): FeedReader {
  const state = createStore<FeedState>(() => ({ isPulling: false, hasLoaded: false, errorCode: null }));

  async function readOrRebuild(): Promise<void> {
    try {
      await readToEnd(context);
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_unknown')) throw error;
      await resetMirror(context.database);
      state.setState({ hasLoaded: false });
      await readToEnd(context);
      for (const topic of ['items', 'files', 'people'] as const) context.changes.notify(topic);
    }
  }

  async function runPull(): Promise<void> {
    throwIfAborted(context.signal);
    try {
      const hasLoaded = state.getState().hasLoaded || (await isFeedComplete.get(context.database)) === true;
      state.setState({ isPulling: true, hasLoaded });
      await readOrRebuild();
      state.setState({ isPulling: false, hasLoaded: true, errorCode: null });
    } catch (error) {
      state.setState({ isPulling: false, errorCode: getErrorCode(error) });
      throw error;
    }
  }

  const pullTask = createSerialTask(runPull);
  return { state, pull: pullTask.run, stop: pullTask.waitUntilIdle };
}
