import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen } from '@/components';
import { keyUnlockSchema } from '@/lib/account/formSchemas';
import { SubmitButton } from '@/screens/shared/SubmitButton';
import { useFormSubmit } from '@/screens/shared/useFormSubmit';
import { useSessionEmail, useUnlockKey } from '@/state/session';

import { LostPassphraseButton } from './LostPassphraseButton';
import { PASSPHRASE_INPUT_PROPS } from './secretFields';
import { useKeyScreen } from './useKeyScreen';

export function KeyUnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const handleBack = useKeyScreen();
  const email = useSessionEmail();
  const unlockKey = useUnlockKey();
  const form = useForm({ resolver: zodResolver(keyUnlockSchema), defaultValues: { passphrase: '' } });
  const submission = useFormSubmit(form, ({ passphrase }) => unlockKey.mutateAsync(passphrase), {
    key_mismatch: 'passphrase',
  });

  return (
    <FormScreen
      icon="lock-open-outline"
      title={t('onboarding.keyUnlock.title')}
      description={t('onboarding.keyUnlock.description', { email })}
      onBack={handleBack}
      footer={
        <>
          <SubmitButton label={t('onboarding.keyUnlock.submit')} submission={submission} />
          <LostPassphraseButton />
        </>
      }
    >
      <FormField
        {...PASSPHRASE_INPUT_PROPS}
        form={form}
        name="passphrase"
        label={t('onboarding.fields.passphrase')}
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
