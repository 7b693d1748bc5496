import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader, EmptyState, ErrorState, Screen, SearchField, SkeletonRows } from '@/components';
import type { RecordListRow } from '@/database/records/recordItems';
import type { RecordKind } from '@/lib/records/recordSummary';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useFeedState } from '@/state/items';
import { useRecordSearch, useRefreshRecords } from '@/state/records';
import { spacing } from '@/theme';

import { ExportButton } from './ExportButton';
import { NoRecords } from './NoRecords';

export interface RecordListProps {
  /** At least one, by name. */
  rows: RecordListRow[];
  searchText: string;
  onRefresh: () => Promise<unknown>;
}

interface RecordListScreenProps {
  kind: RecordKind;
  List: (props: RecordListProps) => ReactElement;
}

/** The header, search and states that the lists of contacts and events share. */
export function RecordListScreen({ kind, List }: RecordListScreenProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const totalCount = useRecordSearch(kind, '').data?.rows.length ?? 0;
  const { data, error, refetch } = useRecordSearch(kind, useDeferredValue(typedText.trim()));
  const { rows, searchText = '' } = data ?? {};
  const { hasLoaded } = useFeedState();
  const { mutate: refresh, mutateAsync: refreshAsync, error: refreshError } = useRefreshRecords();

  useEffect(() => refresh(), [refresh]);

  function renderContent(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    if (rows?.length) return <List rows={rows} searchText={searchText} onRefresh={refreshAsync} />;
    if (rows && totalCount > 0) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('records.noResults')}
          message={t('records.noResultsHint', { searchText })}
        />
      );
    }
    // An empty index means an empty backup only once the account has been read.
    if (rows && hasLoaded) return <NoRecords kind={kind} />;
    if (refreshError) return <ErrorState error={refreshError} onRetry={() => refresh()} />;
    return (
      <View style={styles.inset}>
        <SkeletonRows rowCount={7} />
      </View>
    );
  }

  const header = (
    <>
      <BackHeader
        title={t(`common.categories.${kind}`)}
        subtitle={totalCount > 0 ? t(`records.lists.${kind}.count`, { count: totalCount }) : undefined}
      >
        {totalCount > 0 && <ExportButton kind={kind} />}
      </BackHeader>
      <OfflineBanner />
      {totalCount > 0 && (
        <View style={styles.inset}>
          <SearchField
            placeholder={t(`records.lists.${kind}.search`)}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
      )}
    </>
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
