import { countBy, sumBy } from 'es-toolkit';

import type { LinkInfo } from '@/lib/api/generated';
import { getFileCategory } from '@/lib/files/fileTypes';
import { formatBytes, joinDetails } from '@/lib/format';
import { i18n } from '@/locales';

import type { SharedFile } from './shareFormat';

const HOUR_MS = 60 * 60_000;
const CONTENT_KINDS = ['photo', 'video', 'file'] as const;

type DescribedFile = Pick<SharedFile, 'name' | 'sizeBytes' | 'hasThumbnail'>;

export function getContentKind(file: DescribedFile): (typeof CONTENT_KINDS)[number] {
  const category = getFileCategory(file.name);
  if (category === 'video') return 'video';
  // A backed-up photo can be in a format, such as raw, that has no category.
  return category === 'image' || file.hasThumbnail ? 'photo' : 'file';
}

/** "6 photos, 1 file · 21 MB". */
export function describeFiles(files: DescribedFile[]): string {
  const counts = countBy(files, getContentKind);
  const kinds = CONTENT_KINDS.filter((kind) => counts[kind] > 0);
  const parts = kinds.map((kind) => i18n.t(`sharing.count.${kind}`, { count: counts[kind] }));
  return joinDetails(parts.join(', '), formatBytes(sumBy(files, (file) => file.sizeBytes)));
}

/** "expires in 6 days", or null for a link that does not expire. */
export function describeExpiry(expiresAtMs: number | null, nowMs: number): string | null {
  if (expiresAtMs === null) return null;
  const hourCount = Math.round((expiresAtMs - nowMs) / HOUR_MS);
  if (hourCount >= 24) return i18n.t('sharing.expiry.days', { count: Math.round(hourCount / 24) });
  return hourCount >= 1
    ? i18n.t('sharing.expiry.hours', { count: hourCount })
    : i18n.t('sharing.expiry.soon');
}

export function getShareTitle(title: string | null, fileCount: number): string {
  return title ?? i18n.t('common.itemCount', { count: fileCount });
}

const LINK_PROBLEM_ICONS = {
  unavailable: 'unlink-outline',
  missingKey: 'key-outline',
  damaged: 'warning-outline',
  insecure: 'lock-open-outline',
} as const;

export type LinkProblem = keyof typeof LINK_PROBLEM_ICONS;

interface ProblemDescription {
  icon: (typeof LINK_PROBLEM_ICONS)[LinkProblem];
  title: string;
  message: string;
}

export function describeLinkProblem(problem: LinkProblem): ProblemDescription {
  return {
    icon: LINK_PROBLEM_ICONS[problem],
    title: i18n.t(`sharing.link.${problem}Title`),
    message: i18n.t(`sharing.link.${problem}Message`),
  };
}

export function describeLinkPrompt({ hasPassword, hasViewLimit }: LinkInfo): {
  title: string;
  message: string;
} {
  const sentences = [
    hasPassword && i18n.t('sharing.link.passwordMessage'),
    hasViewLimit && i18n.t('sharing.link.promptMessage'),
  ];
  return {
    title: i18n.t(hasPassword ? 'sharing.link.passwordTitle' : 'sharing.link.promptTitle'),
    message: sentences.filter(Boolean).join(' '),
  };
}

/** "1.2 GB of 2 GB" */
export function describeProgress(doneBytes: number, totalBytes: number): string {
  return i18n.t('sharing.link.progress', { done: formatBytes(doneBytes), total: formatBytes(totalBytes) });
}
