import { i18n } from '@/locales';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The length of a video or a countdown: "0:15", "1:02:03". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** An estimate: "under a minute", "4 min", "2 h 5 min". */
export function formatApproximateDuration(durationMs: number): string {
  if (durationMs < 60_000) return i18n.t('common.time.underOneMinute');
  const totalMinutes = Math.round(durationMs / 60_000);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.time.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.time.hours', { hours });
  return i18n.t('common.time.hoursAndMinutes', { hours, minutes });
}
