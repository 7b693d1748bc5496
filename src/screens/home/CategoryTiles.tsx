import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, IconTile, showErrorToast, Text, Touchable } from '@/components';
import { formatCount } from '@/lib/format';
import type { CategoryTile } from '@/lib/jobs/backupStatus';
import type { Category } from '@/lib/jobs/categories';
import { CATEGORY_ICONS } from '@/screens/shared/categoryIcons';
import { useResolveAccess } from '@/state/backupOverview';
import { useCurrentTimeMs } from '@/state/currentTime';
import { radii, spacing } from '@/theme';

import { describeTile } from './describeOverview';

function Tile({ tile, isBackingUp }: { tile: CategoryTile; isBackingUp: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const resolveAccess = useResolveAccess();
  const { text, color } = describeTile(tile, isBackingUp, useCurrentTimeMs());
  const { category, itemCount } = tile;
  const title = t(`common.categories.${category}`);
  const isDenied = tile.permission === 'denied';

  function handlePress(): void {
    if (isDenied) resolveAccess.mutate(category, { onError: showErrorToast });
    else if (category === 'contact') navigation.navigate('Contacts');
    else if (category === 'calendarEvent') navigation.navigate('Calendars');
    else navigation.navigate('Tabs', { screen: 'Gallery' });
  }

  return (
    <Touchable
      aria-label={`${title}, ${t('common.itemCount', { count: itemCount })}, ${text}`}
      onPress={handlePress}
      style={styles.tile}
    >
      <View style={styles.top}>
        <IconTile icon={CATEGORY_ICONS[category]} />
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
          {formatCount(itemCount)}
        </Text>
      </View>
      <Text weight="semibold" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <View style={styles.status}>
        <Text
          variant="caption"
          color={color}
          weight={color === 'textSecondary' ? undefined : 'semibold'}
          style={styles.statusText}
        >
          {text}
        </Text>
        {isDenied && <Icon name="chevron-forward" size={13} color={color} />}
      </View>
    </Touchable>
  );
}

interface CategoryTilesProps {
  tiles: CategoryTile[];
  uploadingCategory: Category | null;
}

export function CategoryTiles({ tiles, uploadingCategory }: CategoryTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {chunk(tiles, 2).map((rowTiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowTiles.map((tile) => (
            <Tile key={tile.category} tile={tile} isBackingUp={tile.category === uploadingCategory} />
          ))}
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, padding: 14, borderRadius: radii.group, backgroundColor: colors.surface },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  count: { flex: 1, textAlign: 'right' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  statusText: { flexShrink: 1 },
}));
