import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

/** Larger files download only when they are opened, and upload only on a network that the user allows. */
export const MAX_AUTOMATIC_TRANSFER_BYTES = 100_000_000;

/** Bounds the content of one batch of small files, which a download holds in memory. */
export const MAX_BATCH_BYTES = 16 * 1024 * 1024;

export const TRASH_RETENTION_DAYS = 30;
export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * millisecondsInDay;

/** The server's clock decides, so the result stays in range whatever the phone's clock shows. */
export function getTrashDaysLeft(deletedAtMs: number, nowMs: number): number {
  return clamp(
    Math.ceil((deletedAtMs + TRASH_RETENTION_MS - nowMs) / millisecondsInDay),
    1,
    TRASH_RETENTION_DAYS,
  );
}
