import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ChipGroup, FormField, Notice, Text } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { shareFormSchema, type ShareOptions } from '@/lib/sharing/shareOptions';
import { spacing } from '@/theme';

import { LockNote } from './LockNote';

const EXPIRY_DAY_COUNTS = [1, 7, 30] as const;
const VIEW_LIMITS = [1, 5] as const;

interface ShareOptionsFormProps {
  onSubmit: (options: ShareOptions) => void;
  isSubmitting: boolean;
  error: Error | null;
}

function ChipField<Value>(props: ComponentProps<typeof ChipGroup<Value>>): ReactElement {
  return (
    <View>
      <Text variant="caption" weight="semibold" color="textSecondary" aria-hidden style={styles.label}>
        {props.label}
      </Text>
      <ChipGroup {...props} />
    </View>
  );
}

export function ShareOptionsForm({ onSubmit, isSubmitting, error }: ShareOptionsFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(shareFormSchema),
    defaultValues: { expiresInDays: 7, viewLimit: null, otherViewLimit: '', password: '' },
  });
  const [expiresInDays, viewLimit, password] = useWatch({
    control: form.control,
    name: ['expiresInDays', 'viewLimit', 'password'],
  });

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit((options) => onSubmit(options))();
  }

  return (
    <View style={styles.form}>
      <ChipField
        label={t('sharing.create.expires')}
        options={[
          ...EXPIRY_DAY_COUNTS.map((count) => ({ value: count, label: t('sharing.create.days', { count }) })),
          { value: null, label: t('sharing.create.never') },
        ]}
        value={expiresInDays}
        onChange={(value) => form.setValue('expiresInDays', value)}
      />
      <ChipField<typeof viewLimit>
        label={t('sharing.create.viewLimit')}
        options={[
          { value: null, label: t('sharing.create.noLimit') },
          ...VIEW_LIMITS.map((count) => ({ value: count, label: t('sharing.create.views', { count }) })),
          { value: 'other', label: t('sharing.create.otherLimit') },
        ]}
        value={viewLimit}
        onChange={(value) => form.setValue('viewLimit', value)}
      />
      {viewLimit === 'other' && (
        <FormField
          form={form}
          name="otherViewLimit"
          nextName="password"
          label={t('sharing.create.viewCount')}
          inputMode="numeric"
          autoFocus
        />
      )}
      <FormField
        form={form}
        name="password"
        label={t('sharing.create.password')}
        placeholder={t('sharing.create.noPassword')}
        autoComplete="off"
        isPassword
        onSubmitEditing={submitForm}
      />
      {error ? (
        <Notice tone="danger" message={getErrorMessage(error)} />
      ) : (
        <LockNote text={t(password ? 'sharing.create.passwordNote' : 'sharing.create.keyNote')} />
      )}
      <Button label={t('sharing.create.submit')} icon="link" onPress={submitForm} isLoading={isSubmitting} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  label: { paddingHorizontal: spacing.xs, paddingBottom: 2 },
});
