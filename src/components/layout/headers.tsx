import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HEADER_MAX_FONT_SCALE, sizes, spacing } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import type { IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface LargeTitleHeaderProps {
  title: string;
  /** Moves actions that do not fit to a second line, instead of truncating the title. */
  isWrapping?: boolean;
  /** The actions at the right. */
  children?: ReactNode;
}

export function LargeTitleHeader({ title, isWrapping, children }: LargeTitleHeaderProps): ReactElement {
  return (
    <View style={[styles.header, isWrapping && styles.wrapping]}>
      <Text variant="largeTitle" role="heading" numberOfLines={1} style={styles.largeTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface BackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  backIcon?: IconName;
  backLabel?: string;
  /** The actions at the right. */
  children?: ReactNode;
}

export function BackHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'chevron-back',
  backLabel,
  children,
}: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={backIcon}
          label={backLabel ?? t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      <View style={children ? styles.titlesBesideActions : styles.titles}>
        {title ? (
          <Text
            weight="semibold"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            isCentered
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            isCentered
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.sm + spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  wrapping: { flexWrap: 'wrap' },
  largeTitle: { flexGrow: 1, flexShrink: 1 },
  // Equal sides center the title, whose width is capped to leave them room.
  side: { flex: 1, minWidth: sizes.touchTarget },
  titles: { flexShrink: 1 },
  titlesBesideActions: { maxWidth: '52%' },
  actions: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.sm },
});
