import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useRejectedItemCount } from '@/state/restore';

export function RejectedItemsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: count } = useRejectedItemCount();
  return count ? <Notice tone="danger" message={t('restore.rejected', { count })} /> : null;
}
