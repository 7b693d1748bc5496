import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { isUnencryptedRemoteUrl } from '@/lib/api/serverUrl';
import { useSessionEmail, useSessionState } from '@/state/session';
import { useSetting } from '@/state/settings';

export function SignOutReasonNotice(): ReactElement | null {
  const { t } = useTranslation();
  const session = useSessionState();
  if (session.status !== 'signedOut' || session.reason === null) return null;
  return (
    <Notice
      icon="information-circle"
      title={t(`onboarding.reasons.${session.reason}.title`)}
      message={t(`onboarding.reasons.${session.reason}.message`)}
    />
  );
}

/** What the user should know before sending the credentials. Needs a FormProvider. */
export function CredentialWarnings(): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSetting('serverUrl');
  const storedEmail = useSessionEmail();
  const { control } = useFormContext<{ email: string }>();
  const typedEmail = useWatch({ control, name: 'email' }).trim().toLowerCase();
  return (
    <>
      {storedEmail !== '' && typedEmail !== storedEmail && (
        <Notice message={t('onboarding.replacesAccount', { email: storedEmail })} />
      )}
      {serverUrl !== null && isUnencryptedRemoteUrl(serverUrl) && (
        <Notice message={t('onboarding.server.unencrypted')} />
      )}
    </>
  );
}
