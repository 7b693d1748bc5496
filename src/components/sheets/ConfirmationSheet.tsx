import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../buttons/Button';
import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { Text } from '../text/Text';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export interface ConfirmationProps {
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  /** Does not close the sheet, so that the caller can keep it open while its work runs or fails. */
  onConfirm: () => void;
  onClose: () => void;
  /** A second way to go on, between the confirmation and Cancel. */
  alternative?: { label: string; onPress: () => void };
  /** Null leaves out Cancel, for a sheet that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function Confirmation({
  title,
  message,
  icon,
  confirmLabel,
  onConfirm,
  onClose,
  alternative,
  cancelLabel,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  children,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.introduction}>
        {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} isLarge />}
        <Text
          variant="heading"
          role="heading"
          isCentered
          style={[styles.text, icon && styles.titleBelowIcon]}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="subhead" color="textSecondary" isCentered style={styles.text}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
        />
        {alternative && <Button {...alternative} variant="secondary" isDisabled={isLoading} />}
        {cancelLabel !== null && (
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        )}
      </View>
    </>
  );
}

export function ConfirmationSheet({
  isVisible,
  ...props
}: ConfirmationProps & SheetVisibilityProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={props.onClose} label={props.title}>
      <Confirmation {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 6 },
  text: { alignSelf: 'stretch' },
  titleBelowIcon: { paddingTop: 6 },
  buttons: { gap: spacing.sm },
});
