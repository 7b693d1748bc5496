import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components';
import { useSetServerUrl } from '@/state/session';
import { useSetting } from '@/state/settings';

interface ServerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message: string;
  onSaved?: () => void;
}

export function ServerSheet({ onSaved, ...sheetProps }: ServerSheetProps): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSetting('serverUrl');
  const setServerUrl = useSetServerUrl();
  return (
    <PromptSheet
      {...sheetProps}
      icon="server-outline"
      initialValue={serverUrl ?? ''}
      field={{
        label: t('onboarding.server.field'),
        placeholder: t('onboarding.server.placeholder'),
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
        selectTextOnFocus: true,
      }}
      confirmLabel={t('onboarding.server.confirm')}
      onSubmit={(addressText) => setServerUrl.mutateAsync(addressText).then(onSaved)}
    />
  );
}
