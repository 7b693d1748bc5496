import { useNavigation } from '@react-navigation/native';
import { groupBy, sortBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';

import { Row, type RowPosition } from '@/components';
import type { RecordListRow } from '@/database/records/recordItems';
import { ContactNotesFooter } from '@/screens/shared/ContactNotesFooter';
import { createSectionEntries, SectionedList } from '@/screens/shared/SectionedList';
import { useContactPhotoUri } from '@/state/records';
import { sizes } from '@/theme';

import { ContactAvatar } from './ContactAvatar';
import { getSectionTitle, OTHER_SECTION_TITLE } from './describeContact';
import { RecordListScreen, type RecordListProps } from './RecordListScreen';

function ContactRow({ row, position }: { row: RecordListRow; position: RowPosition }): ReactElement {
  const navigation = useNavigation();
  const photoUri = useContactPhotoUri(row);
  return (
    <Row
      title={row.name}
      subtitle={row.summary?.detail ?? undefined}
      subtitleLineCount={1}
      leading={<ContactAvatar name={row.name} photoUri={photoUri} size={sizes.iconTile} />}
      position={position}
      hasChevron
      onPress={() => navigation.navigate('Contact', { itemId: row.itemId })}
    />
  );
}

function ContactList({ rows, searchText, onRefresh }: RecordListProps): ReactElement {
  const entries = useMemo(() => {
    const sections = Object.entries(groupBy(rows, ({ sortKey }) => getSectionTitle(sortKey)));
    return sortBy(sections, [([title]) => (title === OTHER_SECTION_TITLE ? 1 : 0)]).flatMap(
      ([title, items]) =>
        createSectionEntries({
          title,
          items,
          rowType: 'contact',
          getKey: ({ itemId }) => itemId,
          renderRow: (row, position) => <ContactRow row={row} position={position} />,
        }),
    );
  }, [rows]);
  // A new key starts each search at the top.
  return (
    <SectionedList key={searchText} entries={entries} header={<ContactNotesFooter />} onRefresh={onRefresh} />
  );
}

export function ContactsScreen(): ReactElement {
  return <RecordListScreen kind="contact" List={ContactList} />;
}
