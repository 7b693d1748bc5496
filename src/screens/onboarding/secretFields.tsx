import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, Notice } from '@/components';
import { isPassphraseLongEnough, isPasswordLongEnough, MIN_PASSWORD_LENGTH } from '@/lib/account/formSchemas';
import { MIN_PASSPHRASE_LENGTH } from '@/lib/crypto/passphrase';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
} as const;

export const PASSWORD_INPUT_PROPS = { isPassword: true, autoComplete: 'current-password' } as const;

/** Not marked as a password, so that a password manager does not offer to overwrite the account's entry. */
export const PASSPHRASE_INPUT_PROPS = { isPassword: true, autoComplete: 'off' } as const;

interface NewSecretFieldsProps {
  label: string;
  repeatLabel: string;
  onSubmit: () => void;
}

/** Needs a FormProvider. */
export function NewPasswordFields({ label, repeatLabel, onSubmit }: NewSecretFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ newPassword: string; repeatedPassword: string }>();
  const password = useWatch({ control: form.control, name: 'newPassword' });
  const inputProps = { form, isPassword: true, autoComplete: 'new-password' } as const;
  return (
    <>
      <FormField
        {...inputProps}
        name="newPassword"
        nextName="repeatedPassword"
        label={label}
        hint={t('onboarding.rules.minLength', { count: MIN_PASSWORD_LENGTH })}
        isHintSatisfied={isPasswordLongEnough(password)}
      />
      <FormField {...inputProps} name="repeatedPassword" label={repeatLabel} onSubmitEditing={onSubmit} />
    </>
  );
}

/** Needs a FormProvider. */
export function NewPassphraseFields({ label, repeatLabel, onSubmit }: NewSecretFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ newPassphrase: string; repeatedPassphrase: string }>();
  const passphrase = useWatch({ control: form.control, name: 'newPassphrase' });
  const inputProps = { form, ...PASSPHRASE_INPUT_PROPS };
  return (
    <>
      <FormField
        {...inputProps}
        name="newPassphrase"
        nextName="repeatedPassphrase"
        label={label}
        hint={t('onboarding.rules.minLength', { count: MIN_PASSPHRASE_LENGTH })}
        isHintSatisfied={isPassphraseLongEnough(passphrase)}
      />
      <FormField {...inputProps} name="repeatedPassphrase" label={repeatLabel} onSubmitEditing={onSubmit} />
      <Notice title={t('onboarding.keySetup.warningTitle')} message={t('onboarding.keySetup.warning')} />
    </>
  );
}
