import { sumBy, xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  Button,
  ChipGroup,
  ErrorState,
  Notice,
  Screen,
  SectionTitle,
  showErrorToast,
  SkeletonRows,
  useBottomClearance,
} from '@/components';
import { hasErrorCode } from '@/lib/errors';
import { formatBytes, joinDetails } from '@/lib/format';
import { CellularSheet } from '@/screens/jobs/CellularSheet';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import {
  SelectableTile,
  TILE_COLUMN_COUNT,
  TILE_GRID_PADDING,
  TILE_MARGIN,
} from '@/screens/shared/SelectableTile';
import { useFreeSpaceCandidates, useFreeUpSpace } from '@/state/freeSpace';
import { spacing } from '@/theme';

import { CandidateSummary } from './CandidateSummary';
import { DEFAULT_MIN_AGE_DAYS, MIN_AGE_OPTIONS_DAYS } from './minAge';
import { RemovalProgress } from './RemovalProgress';

export function FreeUpSpaceScreen(): ReactElement {
  const { t } = useTranslation();
  const bottomClearance = useBottomClearance();
  const [minAgeDays, setMinAgeDays] = useState(DEFAULT_MIN_AGE_DAYS);
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const { data: candidates, error, refetch } = useFreeSpaceCandidates(minAgeDays);
  const removal = useFreeUpSpace();
  const selectedAssets = useMemo(() => {
    const keptIdSet = new Set(keptIds);
    return candidates?.assets.filter((asset) => !keptIdSet.has(asset.localId)) ?? [];
  }, [candidates, keptIds]);
  const { deletedCount = 0, freedBytes = 0, keptCount = 0 } = removal.data ?? {};
  const hasCandidates = Boolean(candidates?.assets.length);

  function describeRemoval(): string {
    if (selectedAssets.length === 0) return t('freeSpace.nothingSelected');
    const size = formatBytes(sumBy(selectedAssets, (asset) => asset.sizeBytes));
    return joinDetails(t('freeSpace.remove', { count: selectedAssets.length }), size);
  }

  function removeSelectedAssets(): void {
    removal.mutate(
      { minAgeDays, localIds: selectedAssets.map((asset) => asset.localId) },
      { onError: (error) => hasErrorCode(error, 'wifi_required') || showErrorToast(error) },
    );
  }

  function renderFooter(): ReactElement | false {
    if (removal.isPending) {
      const totalCount = removal.variables.localIds.length;
      return (
        <RemovalProgress progress={removal.progress} totalCount={totalCount} onCancel={removal.cancel} />
      );
    }
    return (
      hasCandidates && (
        <Button
          label={describeRemoval()}
          isDisabled={selectedAssets.length === 0}
          onPress={removeSelectedAssets}
        />
      )
    );
  }

  // The selection is frozen during a removal, which has already taken its list.
  const listHeader = (
    <View style={styles.controls}>
      {deletedCount > 0 && (
        <Notice
          tone="success"
          message={t('freeSpace.removed', { count: deletedCount, size: formatBytes(freedBytes) })}
        />
      )}
      {keptCount > 0 && <Notice message={t('freeSpace.kept', { count: keptCount })} />}
      <View>
        <SectionTitle title={t('freeSpace.olderThan')} />
        <ChipGroup
          label={t('freeSpace.olderThan')}
          options={MIN_AGE_OPTIONS_DAYS.map((value) => ({
            value,
            label: t(`freeSpace.ages.days${value}`),
          }))}
          value={minAgeDays}
          onChange={(value) => removal.isPending || setMinAgeDays(value)}
        />
      </View>
      {!candidates && !error && <SkeletonRows rowCount={2} />}
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {candidates && !error && <CandidateSummary candidates={candidates} />}
    </View>
  );

  return (
    <Screen
      header={
        <>
          <BackHeader title={t('freeSpace.title')} />
          <OfflineBanner />
        </>
      }
      footer={renderFooter()}
    >
      <RecyclingList
        // A new key scrolls to the top, where the result of a removal shows.
        key={String(removal.isSuccess)}
        data={error ? [] : candidates?.assets}
        numColumns={TILE_COLUMN_COUNT}
        keyExtractor={(asset) => asset.localId}
        ListHeaderComponent={listHeader}
        renderItem={({ item: { localId, fileName, sizeBytes, durationMs } }) => (
          <SelectableTile
            source="library"
            id={localId}
            label={joinDetails(fileName, formatBytes(sizeBytes))}
            durationMs={durationMs}
            isSelected={!keptIds.includes(localId)}
            onPress={() => removal.isPending || setKeptIds((ids) => xor(ids, [localId]))}
          />
        )}
        contentContainerStyle={{
          paddingHorizontal: TILE_GRID_PADDING,
          paddingBottom: hasCandidates ? spacing.sm : bottomClearance,
        }}
      />
      <CellularSheet
        isVisible={hasErrorCode(removal.error, 'wifi_required')}
        onClose={removal.reset}
        onConfirm={removeSelectedAssets}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm, paddingHorizontal: TILE_MARGIN } });
