import type { Item } from '@/database/schema/items';
import { formatLongDate, formatTime } from '@/lib/format';
import { toWallClockDate } from '@/lib/items/wallClock';
import { i18n } from '@/locales';

/** "Saturday, 9 January, 17:42", as the clock showed where the item was taken. */
export function formatTakenAt(item: Item, nowMs: number): string {
  const date = toWallClockDate(item.wallClockTimeMs);
  return `${formatLongDate(date, nowMs)}, ${formatTime(date)}`;
}

export function getTileLabel(item: Item, nowMs: number): string {
  return i18n.t(item.kind === 'video' ? 'gallery.videoLabel' : 'gallery.photoLabel', {
    date: formatTakenAt(item, nowMs),
  });
}
