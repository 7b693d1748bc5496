import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

export function CannotShowState({ onOpenElsewhere }: { onOpenElsewhere: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('files.opening.cannotShowTitle')}
      message={t('files.opening.cannotShowMessage')}
      action={{ label: t('files.opening.openElsewhere'), onPress: onOpenElsewhere }}
    />
  );
}
