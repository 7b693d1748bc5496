import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from '@/components';
import { useSignOut } from '@/state/session';

import { LockOverlay } from './LockOverlay';

/** A full-screen confirmation, because sheets render below the overlay. */
export function SignOutOverlay({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <LockOverlay>
      <Confirmation
        icon="log-out-outline"
        title={title}
        message={t('lock.forgot.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={signOut.mutate}
        onClose={onClose}
        isLoading={signOut.isPending}
        isDestructive
      />
    </LockOverlay>
  );
}
