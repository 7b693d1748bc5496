import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components';
import { keySetupSchema } from '@/lib/account/formSchemas';
import { ConfirmationCheckbox } from '@/screens/shared/ConfirmationCheckbox';
import { SubmitButton } from '@/screens/shared/SubmitButton';
import { useFormSubmit } from '@/screens/shared/useFormSubmit';
import { useCreateKey } from '@/state/session';

import { NewPassphraseFields } from './secretFields';
import { useKeyScreen } from './useKeyScreen';

export function KeySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const handleBack = useKeyScreen();
  const createKey = useCreateKey();
  const form = useForm({
    resolver: zodResolver(keySetupSchema),
    defaultValues: { newPassphrase: '', repeatedPassphrase: '', isConfirmed: false },
  });
  const submission = useFormSubmit(form, ({ newPassphrase }) => createKey.mutateAsync(newPassphrase), {
    passphrase_equals_password: 'newPassphrase',
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        icon="key-outline"
        title={t('onboarding.keySetup.title')}
        description={t('onboarding.keySetup.description')}
        onBack={handleBack}
        footer={
          <>
            <ConfirmationCheckbox label={t('onboarding.keySetup.isSaved')} />
            <SubmitButton label={t('onboarding.keySetup.submit')} submission={submission} />
          </>
        }
      >
        <NewPassphraseFields
          label={t('onboarding.fields.passphrase')}
          repeatLabel={t('onboarding.fields.repeatPassphrase')}
          onSubmit={submission.submit}
        />
      </FormScreen>
    </FormProvider>
  );
}
