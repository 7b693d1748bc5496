import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen, showToast } from '@/components';
import { passphraseChangeSchema } from '@/lib/account/formSchemas';
import { LostPassphraseButton } from '@/screens/onboarding/LostPassphraseButton';
import {
  NewPassphraseFields,
  PASSPHRASE_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '@/screens/onboarding/secretFields';
import { ConfirmationCheckbox } from '@/screens/shared/ConfirmationCheckbox';
import { SubmitButton } from '@/screens/shared/SubmitButton';
import { useFormSubmit } from '@/screens/shared/useFormSubmit';
import { useCaptureBlock } from '@/state/lock';
import { useChangePassphrase } from '@/state/session';

export function ChangePassphraseScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changePassphrase = useChangePassphrase();
  const form = useForm({
    resolver: zodResolver(passphraseChangeSchema),
    defaultValues: {
      password: '',
      passphrase: '',
      newPassphrase: '',
      repeatedPassphrase: '',
      isConfirmed: false,
    },
  });
  const submission = useFormSubmit(
    form,
    async ({ password, passphrase, newPassphrase }) => {
      await changePassphrase.mutateAsync({ password, passphrase, newPassphrase });
      showToast(t('settings.passphrase.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
    { wrong_password: 'password', key_mismatch: 'passphrase', passphrase_equals_password: 'newPassphrase' },
  );
  useCaptureBlock();

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('settings.passphrase.title')}
        description={t('settings.passphrase.description')}
        footer={
          <>
            <ConfirmationCheckbox label={t('onboarding.keySetup.isSaved')} />
            <SubmitButton label={t('settings.passphrase.title')} submission={submission} />
            <LostPassphraseButton />
          </>
        }
      >
        <FormField
          {...PASSWORD_INPUT_PROPS}
          form={form}
          name="password"
          nextName="passphrase"
          label={t('onboarding.fields.accountPassword')}
        />
        <FormField
          {...PASSPHRASE_INPUT_PROPS}
          form={form}
          name="passphrase"
          nextName="newPassphrase"
          label={t('settings.passphrase.current')}
        />
        <NewPassphraseFields
          label={t('settings.passphrase.new')}
          repeatLabel={t('settings.passphrase.repeat')}
          onSubmit={submission.submit}
        />
      </FormScreen>
    </FormProvider>
  );
}
