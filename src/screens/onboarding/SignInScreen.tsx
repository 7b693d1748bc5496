import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen, TextButton } from '@/components';
import { signInSchema } from '@/lib/account/formSchemas';
import { formatServerUrl } from '@/lib/api/serverUrl';
import { SubmitButton } from '@/screens/shared/SubmitButton';
import { useFormSubmit } from '@/screens/shared/useFormSubmit';
import { useSessionEmail, useSignIn } from '@/state/session';
import { useSetting } from '@/state/settings';

import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './secretFields';
import { CredentialWarnings, SignOutReasonNotice } from './signInNotices';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serverUrl = useSetting('serverUrl');
  const email = useSessionEmail();
  const signIn = useSignIn();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email, password: '' } });
  const submission = useFormSubmit(form, signIn.mutateAsync, { invalid_credentials: 'password' });

  return (
    <FormProvider {...form}>
      <FormScreen
        icon="person-outline"
        title={t('onboarding.signIn.title')}
        description={t('onboarding.signIn.description', { address: formatServerUrl(serverUrl ?? '') })}
        footer={
          <>
            <SubmitButton label={t('onboarding.signIn.submit')} submission={submission} />
            <TextButton
              label={t('onboarding.signIn.alternative')}
              onPress={() => navigation.dispatch(StackActions.replace('SignUp'))}
            />
          </>
        }
      >
        <SignOutReasonNotice />
        <FormField
          {...EMAIL_INPUT_PROPS}
          form={form}
          name="email"
          nextName="password"
          label={t('onboarding.fields.email')}
        />
        <FormField
          {...PASSWORD_INPUT_PROPS}
          form={form}
          name="password"
          label={t('onboarding.fields.password')}
          onSubmitEditing={submission.submit}
        />
        <CredentialWarnings />
      </FormScreen>
    </FormProvider>
  );
}
