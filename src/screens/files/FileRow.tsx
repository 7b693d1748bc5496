import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, Icon, IconButton, Row, type RowPosition } from '@/components';
import type { FileEntry } from '@/lib/files/fileEntry';
import { joinDetails } from '@/lib/format';
import { useSyncState } from '@/state/fileSync';

import { describeEntry } from './describeEntry';
import { FileTile } from './FileTile';

interface FileRowProps {
  entry: FileEntry;
  position: RowPosition;
  nowMs: number;
  /** For a search result. */
  showsLocation: boolean;
  /** Undefined unless the user is selecting. */
  isSelected: boolean | undefined;
  onOpen: (entry: FileEntry) => void;
  onOpenMenu: (entry: FileEntry) => void;
  onToggle: (id: string) => void;
}

export function FileRow({
  entry,
  position,
  nowMs,
  showsLocation,
  isSelected,
  onOpen,
  onOpenMenu,
  onToggle,
}: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const transfer = useSyncState(({ transfers }) => transfers[entry.id]);
  const failureCode = useSyncState(({ failures }) => failures[entry.id]);
  const { subtitle, isProblem, mark } = describeEntry(entry, { transfer, failureCode, nowMs });
  const location = showsLocation && t('files.inFolder', { name: entry.parentName ?? t('files.title') });
  const rowProps = {
    title: entry.name,
    titleLineCount: 3,
    subtitle: joinDetails(location, subtitle),
    subtitleColor: isProblem ? 'danger' : 'textSecondary',
    leading: <FileTile name={entry.name} kind={entry.kind} />,
    position,
  } as const;

  if (isSelected !== undefined) {
    return <CheckboxRow {...rowProps} isSelected={isSelected} onPress={() => onToggle(entry.id)} />;
  }
  return (
    <Row
      {...rowProps}
      onPress={() => onOpen(entry)}
      onLongPress={() => onToggle(entry.id)}
      trailing={<Icon name={mark.icon} color={mark.color} label={mark.label} size={20} />}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('files.moreActions', { name: entry.name })}
          onPress={() => onOpenMenu(entry)}
          color="textSecondary"
          isPlain
        />
      }
    />
  );
}
