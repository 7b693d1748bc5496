import { z } from 'zod';

import { arePassphrasesEqual, getPassphraseLength, MIN_PASSPHRASE_LENGTH } from '@/lib/crypto/passphrase';
import { i18n } from '@/locales';

export const MIN_PASSWORD_LENGTH = 8;

const MAX_SECRET_LENGTH = 1_024;
const MAX_EMAIL_LENGTH = 320;
const MAX_DEVICE_NAME_LENGTH = 100;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, i18n.t('onboarding.rules.maxLength', { count: maxLength }));
}

/** Counts code points, as the server does. */
export function isPasswordLongEnough(password: string): boolean {
  return Array.from(password).length >= MIN_PASSWORD_LENGTH;
}

export function isPassphraseLongEnough(passphrase: string): boolean {
  return getPassphraseLength(passphrase) >= MIN_PASSPHRASE_LENGTH;
}

const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .trim()
  .regex(/^[^\s@]+@[^\s@]+$/, i18n.t('onboarding.rules.email'));

const secretSchema = createTextSchema(MAX_SECRET_LENGTH);
const passphraseSchema = secretSchema.min(1, i18n.t('onboarding.rules.passphraseRequired'));

export const passwordSchema = secretSchema.min(1, i18n.t('onboarding.rules.passwordRequired'));

const newPasswordSchema = z
  .object({
    newPassword: secretSchema.refine(
      isPasswordLongEnough,
      i18n.t('onboarding.rules.minLength', { count: MIN_PASSWORD_LENGTH }),
    ),
    repeatedPassword: z.string(),
  })
  .refine((values) => values.newPassword === values.repeatedPassword, {
    path: ['repeatedPassword'],
    message: i18n.t('onboarding.rules.passwordMismatch'),
  });

export const keySetupSchema = z
  .object({
    newPassphrase: secretSchema.refine(
      isPassphraseLongEnough,
      i18n.t('onboarding.rules.minLength', { count: MIN_PASSPHRASE_LENGTH }),
    ),
    repeatedPassphrase: z.string(),
    isConfirmed: z.boolean().refine(Boolean, i18n.t('onboarding.keySetup.saveFirst')),
  })
  .refine((values) => arePassphrasesEqual(values.newPassphrase, values.repeatedPassphrase), {
    path: ['repeatedPassphrase'],
    message: i18n.t('onboarding.rules.passphraseMismatch'),
  });

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = newPasswordSchema.safeExtend({ email: emailSchema });
export const keyUnlockSchema = z.object({ passphrase: passphraseSchema });
export const passwordChangeSchema = newPasswordSchema.safeExtend({ password: passwordSchema });

export const passphraseChangeSchema = keySetupSchema.safeExtend({
  password: passwordSchema,
  passphrase: passphraseSchema,
});

export const accountDeletionSchema = z.object({
  password: passwordSchema,
  isConfirmed: z.boolean().refine(Boolean, i18n.t('settings.deleteAccount.confirmFirst')),
});

export const deviceNameSchema = createTextSchema(MAX_DEVICE_NAME_LENGTH)
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(1, i18n.t('devices.name.required'));
