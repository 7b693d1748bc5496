import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { PullToRefresh, Skeleton, Text, Touchable, useBottomClearance, useIsLargeText } from '@/components';
import type { Person } from '@/database/faces/personQueries';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import { usePullFeed } from '@/state/items';
import { radii, spacing } from '@/theme';

import { FaceAvatar } from './FaceAvatar';

const GRID_MARGIN = spacing.md;
const CELL_PADDING = 10;

function useGridLayout(): { columnCount: number; avatarSize: number } {
  const columnCount = useIsLargeText() ? 2 : 3;
  const cellWidth = Math.floor((useSafeAreaFrame().width - 2 * GRID_MARGIN) / columnCount);
  return { columnCount, avatarSize: cellWidth - 2 * CELL_PADDING };
}

interface PeopleGridProps {
  people: Person[];
  onPress: (person: Person) => void;
  /** Shown in place of a missing name. */
  namePrompt?: string;
  footer?: ReactElement;
}

export function PeopleGrid({ people, onPress, namePrompt, footer }: PeopleGridProps): ReactElement {
  const { t } = useTranslation();
  const { columnCount, avatarSize } = useGridLayout();
  const bottomClearance = useBottomClearance();
  const pullFeed = usePullFeed();

  function renderPerson({ item: person }: { item: Person }): ReactElement {
    const name = person.label ?? t('people.unnamed');
    const photoCount = t('people.photoCount', { count: person.photoCount });
    const prompt = person.label === null ? namePrompt : undefined;
    return (
      <Touchable aria-label={`${name}, ${photoCount}`} onPress={() => onPress(person)} style={styles.cell}>
        <FaceAvatar person={person} size={avatarSize} />
        <Text
          variant="subhead"
          weight="semibold"
          color={prompt ? 'accentText' : 'textPrimary'}
          numberOfLines={2}
          isCentered
          style={styles.name}
        >
          {prompt ?? person.label ?? t('people.unnamedShort')}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {photoCount}
        </Text>
      </Touchable>
    );
  }

  return (
    <RecyclingList
      data={people}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={renderPerson}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={footer}
      refreshControl={<PullToRefresh onRefresh={pullFeed.mutateAsync} />}
      contentContainerStyle={{ paddingHorizontal: GRID_MARGIN, paddingBottom: bottomClearance }}
    />
  );
}

export function PeopleGridSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { columnCount, avatarSize: size } = useGridLayout();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {range(3 * columnCount).map((index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columnCount}%`, gap: 10 }]}>
          <Skeleton style={{ width: size, height: size, borderRadius: radii.pill }} />
          <Skeleton style={{ width: size * 0.6, height: 14 }} />
          <Skeleton style={{ width: size * 0.45, height: 10 }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  name: { alignSelf: 'stretch', marginTop: 6, paddingHorizontal: spacing.xs },
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    paddingHorizontal: GRID_MARGIN,
  },
});
