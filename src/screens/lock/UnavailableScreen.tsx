import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, TextButton } from '@/components';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import { useLaunch } from '@/state/session';

import { SignOutOverlay } from './SignOutOverlay';
import { LockOverlay } from './LockOverlay';

export function UnavailableScreen({ errorCode }: { errorCode: ErrorCode }): ReactElement {
  const { t } = useTranslation();
  const launch = useLaunch();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  if (isSignOutVisible) {
    return <SignOutOverlay title={t('settings.signOut.title')} onClose={() => setIsSignOutVisible(false)} />;
  }
  return (
    <LockOverlay>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('lock.unavailable.title')}
        message={getErrorCodeMessage(errorCode)}
        action={{ label: t('common.tryAgain'), onPress: launch.mutate }}
      />
      <TextButton label={t('lock.unavailable.signOutTitle')} onPress={() => setIsSignOutVisible(true)} />
    </LockOverlay>
  );
}
