import { chunk } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRowPosition, IconButton, IconTile, Row, Thumbnail, Touchable } from '@/components';
import { formatBytes } from '@/lib/format';
import { describeFiles, getContentKind } from '@/lib/sharing/describeShare';
import { listSharedFolder, type SharedSubfolder } from '@/lib/sharing/sharedFolder';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import { FileTile } from '@/screens/files/FileTile';
import { RecyclingList } from '@/screens/shared/RecyclingList';
import type { LinkAccess, OpenedLink } from '@/services/sharing/linkContents';
import { useSharedRendition } from '@/state/sharedFiles';
import { palette, radii, spacing } from '@/theme';

const COLUMN_COUNT = 3;
const TILE_GAP = 3;

/** An array is one line of the grid. */
type ListEntry = SharedFile[] | SharedSubfolder | SharedFile;

interface SharedFileListProps {
  link: OpenedLink;
  folderPath: string[];
  onOpenFolder: (name: string) => void;
  onOpenFile: (file: SharedFile) => void;
  onExportFile: (file: SharedFile) => void;
}

function SharedTile({
  access,
  file,
  onPress,
}: {
  access: LinkAccess;
  file: SharedFile;
  onPress: () => void;
}): ReactElement {
  const thumbnail = useSharedRendition(access, file, 'thumbnail');
  return (
    <Touchable aria-label={file.name} onPress={onPress} style={styles.cell}>
      <Thumbnail
        uri={thumbnail.data}
        recyclingKey={file.id}
        fallbackIcon={thumbnail.isError ? 'image-outline' : undefined}
        style={styles.tile}
      >
        {getContentKind(file) === 'video' && (
          <View>
            <IconTile icon="play" fill={palette.mediaScrim} />
          </View>
        )}
      </Thumbnail>
    </Touchable>
  );
}

export function SharedFileList({
  link,
  folderPath,
  onOpenFolder,
  onOpenFile,
  onExportFile,
}: SharedFileListProps): ReactElement {
  const { t } = useTranslation();
  const { entries, tileLineCount } = useMemo(() => {
    const { subfolders, tiles, otherFiles } = listSharedFolder(
      link.files,
      folderPath,
      (file) => file.hasThumbnail,
    );
    const tileLines = chunk(tiles, COLUMN_COUNT);
    return { entries: [...tileLines, ...subfolders, ...otherFiles], tileLineCount: tileLines.length };
  }, [link, folderPath]);

  function renderEntry(entry: ListEntry, index: number): ReactElement {
    if (Array.isArray(entry)) {
      return (
        <View style={[styles.tileLine, index === tileLineCount - 1 && styles.lastTileLine]}>
          {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => {
            const file = entry[columnIndex];
            if (!file) return <View key={columnIndex} style={styles.cell} />;
            return (
              <SharedTile
                key={columnIndex}
                access={link.access}
                file={file}
                onPress={() => onOpenFile(file)}
              />
            );
          })}
        </View>
      );
    }
    const rowProps = {
      title: entry.name,
      position: getRowPosition(index - tileLineCount, entries.length - tileLineCount),
    };
    if ('files' in entry) {
      return (
        <Row
          {...rowProps}
          leading={<FileTile name={entry.name} kind="folder" />}
          subtitle={describeFiles(entry.files)}
          onPress={() => onOpenFolder(entry.name)}
          hasChevron
        />
      );
    }
    return (
      <Row
        {...rowProps}
        leading={<FileTile name={entry.name} kind="file" />}
        subtitle={formatBytes(entry.sizeBytes)}
        onPress={() => onOpenFile(entry)}
        action={
          <IconButton
            icon="download-outline"
            label={t('sharing.link.downloadNamed', { name: entry.name })}
            onPress={() => onExportFile(entry)}
            isPlain
          />
        }
      />
    );
  }

  return (
    <RecyclingList
      data={entries}
      getItemType={(entry) => (Array.isArray(entry) ? 'tiles' : 'row')}
      renderItem={({ item, index }) => renderEntry(item, index)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tileLine: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  lastTileLine: { paddingBottom: spacing.md },
  cell: { flex: 1 },
  tile: { aspectRatio: 1, borderRadius: radii.thumbnail },
});
