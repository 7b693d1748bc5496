import { joinDetails } from '@/lib/format';
import { describeExpiry, getShareTitle } from '@/lib/sharing/describeShare';
import { i18n } from '@/locales';
import type { ListedShareLink } from '@/services/sharing/shareLinks';

/** "2 of 5 views · expires in 6 days · password" */
export function describeLinkStatus(link: ListedShareLink, nowMs: number): string {
  const { views, maxViews, expiresAtMs, hasPassword, entryCount } = link;
  if (entryCount === 0) return i18n.t('sharing.myLinks.allDeleted');
  return joinDetails(
    maxViews === null
      ? i18n.t('sharing.myLinks.views', { count: views })
      : i18n.t('sharing.myLinks.limitedViews', { views, count: maxViews }),
    describeExpiry(expiresAtMs, nowMs) ?? i18n.t('sharing.expiry.never'),
    hasPassword && i18n.t('sharing.myLinks.hasPassword'),
  );
}

export function getLinkTitle({ metadata, entryCount }: ListedShareLink): string {
  return metadata ? getShareTitle(metadata.title, entryCount) : i18n.t('sharing.myLinks.unreadable');
}
