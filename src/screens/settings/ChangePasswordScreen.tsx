import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen, showToast } from '@/components';
import { passwordChangeSchema } from '@/lib/account/formSchemas';
import { NewPasswordFields, PASSWORD_INPUT_PROPS } from '@/screens/onboarding/secretFields';
import { SubmitButton } from '@/screens/shared/SubmitButton';
import { useFormSubmit } from '@/screens/shared/useFormSubmit';
import { useChangePassword } from '@/state/session';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { password: '', newPassword: '', repeatedPassword: '' },
  });
  const submission = useFormSubmit(
    form,
    async ({ password, newPassword }) => {
      await changePassword.mutateAsync({ password, newPassword });
      showToast(t('settings.password.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
    { wrong_password: 'password', password_equals_passphrase: 'newPassword' },
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        icon="lock-closed-outline"
        title={t('settings.password.title')}
        description={t('settings.password.description')}
        footer={<SubmitButton label={t('settings.password.title')} submission={submission} />}
      >
        <FormField
          {...PASSWORD_INPUT_PROPS}
          form={form}
          name="password"
          nextName="newPassword"
          label={t('settings.password.current')}
        />
        <NewPasswordFields
          label={t('settings.password.new')}
          repeatLabel={t('settings.password.repeat')}
          onSubmit={submission.submit}
        />
      </FormScreen>
    </FormProvider>
  );
}
