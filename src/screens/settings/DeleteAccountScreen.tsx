import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen, Notice } from '@/components';
import { accountDeletionSchema } from '@/lib/account/formSchemas';
import { PASSWORD_INPUT_PROPS } from '@/screens/onboarding/secretFields';
import { ConfirmationCheckbox } from '@/screens/shared/ConfirmationCheckbox';
import { SubmitButton } from '@/screens/shared/SubmitButton';
import { useFormSubmit } from '@/screens/shared/useFormSubmit';
import { useDeleteAccount, useSessionEmail } from '@/state/session';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useSessionEmail();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: '', isConfirmed: false },
  });
  const submission = useFormSubmit(form, ({ password }) => deleteAccount.mutateAsync(password), {
    wrong_password: 'password',
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('settings.deleteAccount.title')}
        description={t('settings.deleteAccount.description', { email })}
        footer={
          <>
            <ConfirmationCheckbox label={t('settings.deleteAccount.isUnderstood')} />
            <SubmitButton label={t('settings.deleteAccount.action')} submission={submission} isDestructive />
          </>
        }
      >
        <Notice
          tone="danger"
          icon="warning"
          title={t('settings.deleteAccount.warningTitle')}
          message={t('settings.deleteAccount.warning')}
        />
        <FormField
          {...PASSWORD_INPUT_PROPS}
          form={form}
          name="password"
          returnKeyType="done"
          label={t('onboarding.fields.accountPassword')}
        />
      </FormScreen>
    </FormProvider>
  );
}
