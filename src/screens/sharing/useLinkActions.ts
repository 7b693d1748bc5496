import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components';
import { useCopyUrl, useShareUrl } from '@/state/shareLinks';

export function useLinkActions(): Record<'shareLink' | 'copyLink', (url: string) => void> {
  const { t } = useTranslation();
  const { mutate: shareUrl } = useShareUrl();
  const { mutate: copyUrl } = useCopyUrl();
  return {
    shareLink: (url) => shareUrl(url, { onError: showErrorToast }),
    copyLink: (url) =>
      copyUrl(url, { onSuccess: () => showToast(t('sharing.actions.copied')), onError: showErrorToast }),
  };
}
