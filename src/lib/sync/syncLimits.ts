/** Larger files download only when they are opened, and upload only on a network that the user allows. */
export const MAX_AUTOMATIC_TRANSFER_BYTES = 100_000_000;

/** Bounds the content of one batch of small files, which a download holds in memory. */
export const MAX_BATCH_BYTES = 16 * 1024 * 1024;

export const TRASH_RETENTION_DAYS = 30;
export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;
