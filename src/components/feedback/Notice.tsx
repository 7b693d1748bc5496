import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { TextButton } from '../buttons/TextButton';
import type { IconName } from '../text/Icon';
import { LineIcon } from '../text/LineIcon';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { TONE_COLORS, type Tone } from '../theme/tones';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'warning',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};

interface NoticeProps {
  /** Bold text that runs into the message. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ title, message, tone = 'accent', icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <LineIcon variant="subhead" name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View style={styles.body}>
        <Text variant="subhead">
          {title ? <Text variant="subhead" weight="semibold">{`${title} `}</Text> : null}
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} isCentered={false} isDestructive={tone === 'danger'} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.button,
  },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
