import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Checkbox, Text } from '@/components';
import { spacing } from '@/theme';

/** The `isConfirmed` field of the surrounding FormProvider. */
export function ConfirmationCheckbox({ label }: { label: string }): ReactElement {
  const { control } = useFormContext<{ isConfirmed: boolean }>();
  const { field, fieldState } = useController({ control, name: 'isConfirmed' });
  return (
    <View>
      <Checkbox label={label} state={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <Text role="alert" variant="caption" weight="semibold" color="danger" style={styles.error}>
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs } });
