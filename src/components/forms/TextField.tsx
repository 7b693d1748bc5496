import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, radii, sizes, spacing, typography, type ColorName } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import type { IconName } from '../text/Icon';
import { LineIcon } from '../text/LineIcon';
import { Text } from '../text/Text';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  /** Replaces the hint. */
  error?: string;
  hint?: string;
  /** Shows the hint as a requirement that is met. */
  isHintSatisfied?: boolean;
  /** Masks the text, and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  isHintSatisfied,
  isPassword,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="textSecondary" aria-hidden style={styles.label}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          // While the text is revealed, iOS would replace quotes and dashes on its default keyboard, and pad a paste.
          keyboardType={isPassword ? 'ascii-capable' : undefined}
          smartInsertDelete={isPassword ? false : undefined}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            isPlain
          />
        )}
      </View>
      {error ? <FieldMessage text={error} icon="alert-circle" color="danger" /> : null}
      {!error && hint ? (
        <FieldMessage
          text={hint}
          icon={isHintSatisfied ? 'checkmark-circle' : undefined}
          color={isHintSatisfied ? 'success' : 'textSecondary'}
        />
      ) : null}
    </View>
  );
}

function FieldMessage({
  text,
  icon,
  color,
}: {
  text: string;
  icon?: IconName;
  color: ColorName;
}): ReactElement {
  const styles = useStyles();
  const isError = color === 'danger';
  return (
    <View role={isError ? 'alert' : undefined} aria-live="polite" style={styles.message}>
      {icon && <LineIcon variant="caption" name={icon} size={16} color={color} />}
      <Text
        variant="caption"
        color={color}
        weight={isError ? 'semibold' : undefined}
        style={styles.messageText}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  message: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  messageText: { flex: 1 },
}));
