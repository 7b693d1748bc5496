import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressRing, Text, useIsLargeText } from '@/components';
import { formatPercent } from '@/lib/format';
import { spacing } from '@/theme';

import type { StatusDescription } from './describeJob';

/** The ring and the two lines at the top of a status card. */
export function StatusHeading({ status }: { status: StatusDescription }): ReactElement {
  const { title, detail, fraction, ringColor, icon, iconColor = 'textSecondary' } = status;
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.heading, isLargeText && styles.stacked]}>
      <ProgressRing fraction={fraction} color={ringColor}>
        {icon ? (
          <Icon name={icon} size={28} color={iconColor} />
        ) : (
          <Text weight="bold" isTabular maxFontSizeMultiplier={1.1}>
            {formatPercent(fraction ?? 0)}
          </Text>
        )}
      </ProgressRing>
      <View style={[styles.texts, isLargeText && styles.fullWidth]}>
        <Text variant="heading" role="heading" aria-live="polite">
          {title}
        </Text>
        {detail ? (
          <Text variant="subhead" color="textSecondary" isTabular>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingBottom: spacing.xs },
  texts: { flex: 1, gap: 1 },
  stacked: { flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { minWidth: '100%' },
});
