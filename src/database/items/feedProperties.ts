import { defineProperty } from '../properties';

export const feedCursor = defineProperty<string>('feedCursor');

/** Increments each time the mirror is replaced because the server was restored from a backup. */
export const feedGeneration = defineProperty<number>('feedGeneration');

/** False until a page reports that none follows it. Written in the transaction of each page. */
export const isFeedComplete = defineProperty<boolean>('isFeedComplete');

/** The account revision that the mirror reflects. */
export const feedRevision = defineProperty<number>('feedRevision');
