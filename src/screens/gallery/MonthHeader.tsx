import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast, Text, TextButton } from '@/components';
import { formatMonth } from '@/lib/format';
import type { MonthSummary, TileScope } from '@/lib/gallery/tileScope';
import { getMonthDate } from '@/lib/items/wallClock';
import { useListMonthTiles } from '@/state/gallery';
import { spacing } from '@/theme';

import type { TileSelection } from './tileSelection';

export const MONTH_HEADER_HEIGHT = 52;

/** The grid's geometry is fixed, so the header's text can grow only this much. */
const MAX_FONT_SCALE = 1.4;

interface MonthHeaderProps {
  scope: TileScope;
  month: MonthSummary;
  selection: TileSelection;
}

export function MonthHeader({ scope, month, selection }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const listMonthTiles = useListMonthTiles(scope);
  const title = formatMonth(getMonthDate(month.monthIndex));
  const isSelected = (selection.countsByMonth[month.monthIndex] ?? 0) >= month.tileCount;
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          style={styles.title}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {!selection.tilesById && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.count}
          >
            {t('common.itemCount', { count: month.tileCount })}
          </Text>
        )}
      </View>
      {selection.tilesById && (
        <TextButton
          isInHeader
          label={t(isSelected ? 'gallery.deselect' : 'gallery.select')}
          accessibilityLabel={t(isSelected ? 'gallery.deselectMonth' : 'gallery.selectMonth', {
            month: title,
          })}
          onPress={() =>
            listMonthTiles.mutate(month.monthIndex, { onSuccess: selection.toggle, onError: showErrorToast })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: MONTH_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { maxWidth: '100%' },
  count: { flexShrink: 1 },
});
