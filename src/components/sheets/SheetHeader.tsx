import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** An icon tile or a thumbnail. */
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading}
      <View style={[styles.titles, !leading && styles.inset]}>
        <Text
          variant={leading ? 'body' : 'heading'}
          weight="bold"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.6}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.close}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  close: { alignSelf: 'flex-start' },
  inset: { paddingLeft: spacing.xs },
});
