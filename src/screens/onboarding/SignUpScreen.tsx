import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen, TextButton } from '@/components';
import { signUpSchema } from '@/lib/account/formSchemas';
import { SubmitButton } from '@/screens/shared/SubmitButton';
import { useFormSubmit } from '@/screens/shared/useFormSubmit';
import { useSignUp } from '@/state/session';

import { EMAIL_INPUT_PROPS, NewPasswordFields } from './secretFields';
import { CredentialWarnings } from './signInNotices';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', newPassword: '', repeatedPassword: '' },
  });
  const submission = useFormSubmit(
    form,
    ({ email, newPassword }) => signUp.mutateAsync({ email, password: newPassword }),
    { email_taken: 'email' },
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        icon="person-add-outline"
        title={t('onboarding.signUp.title')}
        description={t('onboarding.signUp.description')}
        footer={
          <>
            <SubmitButton label={t('onboarding.signUp.submit')} submission={submission} />
            <TextButton
              label={t('onboarding.signUp.alternative')}
              onPress={() => navigation.dispatch(StackActions.replace('SignIn'))}
            />
          </>
        }
      >
        <FormField
          {...EMAIL_INPUT_PROPS}
          form={form}
          name="email"
          nextName="newPassword"
          label={t('onboarding.fields.email')}
        />
        <NewPasswordFields
          label={t('onboarding.fields.password')}
          repeatLabel={t('onboarding.fields.repeatPassword')}
          onSubmit={submission.submit}
        />
        <CredentialWarnings />
      </FormScreen>
    </FormProvider>
  );
}
