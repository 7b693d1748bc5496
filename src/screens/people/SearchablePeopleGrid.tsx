import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, SearchField } from '@/components';
import { getSearchTerms, matchesSearchTerms } from '@/lib/search/searchKey';
import { spacing } from '@/theme';

import { PeopleGrid } from './PeopleGrid';

/** Fewer names than this fit on one screen. */
const MIN_NAME_COUNT_FOR_SEARCH = 10;

export function SearchablePeopleGrid({
  people,
  ...gridProps
}: ComponentProps<typeof PeopleGrid>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasSearch = people.filter(({ label }) => label !== null).length >= MIN_NAME_COUNT_FOR_SEARCH;
  const terms = hasSearch ? getSearchTerms(query) : [];
  const matches =
    terms.length > 0 ? people.filter(({ label }) => matchesSearchTerms(label ?? '', terms)) : people;
  return (
    <>
      {hasSearch && (
        <View style={styles.search}>
          <SearchField placeholder={t('people.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {matches.length > 0 ? (
        // A new key starts each search at the top.
        <PeopleGrid key={terms.join()} {...gridProps} people={matches} />
      ) : (
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('people.noMatchTitle')}
          message={t('people.noMatchMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
