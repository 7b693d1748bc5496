import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createStyles, EmptyState, ErrorState, IconTile, ProgressBar, Skeleton, Text } from '@/components';
import { hasErrorCode } from '@/lib/errors';
import { FILE_APPEARANCE } from '@/lib/files/fileAppearance';
import { getFileCategory, getFileViewer } from '@/lib/files/fileTypes';
import { describeProgress } from '@/lib/sharing/describeShare';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import { MediaView } from '@/screens/files/MediaView';
import type { LinkAccess } from '@/services/sharing/linkContents';
import { useSharedMediaUri, useSharedRendition, useSharedText } from '@/state/sharedFiles';
import { palette, radii, spacing } from '@/theme';

/** A larger video waits for a tap, because the player needs the whole file. */
const MAX_AUTOMATIC_DOWNLOAD_BYTES = 32_000_000;

interface PreviewProps {
  access: LinkAccess;
  file: SharedFile;
}

function FilePlaceholder({
  file,
  action,
}: {
  file: SharedFile;
  action?: { label: string; onPress: () => void };
}): ReactElement {
  const { t } = useTranslation();
  const illustration = <IconTile {...FILE_APPEARANCE[getFileCategory(file.name)]} isLarge />;
  return (
    <EmptyState
      illustration={illustration}
      title={t(action ? 'sharing.link.largeFile' : 'sharing.link.noPreview')}
      action={action}
    />
  );
}

function DecodedMedia({
  file,
  uri,
  kind,
}: {
  file: SharedFile;
  uri: string;
  kind: 'image' | 'video';
}): ReactElement {
  const [isUndecodable, setIsUndecodable] = useState(false);
  const styles = useStyles();
  if (isUndecodable) return <FilePlaceholder file={file} />;
  return (
    <View style={styles.media}>
      <MediaView uri={uri} kind={kind} name={file.name} onError={() => setIsUndecodable(true)} />
    </View>
  );
}

function RenditionPreview({ access, file }: PreviewProps): ReactElement {
  const { data: uri, error, refetch } = useSharedRendition(access, file, 'preview');
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return uri ? (
    <DecodedMedia file={file} uri={uri} kind="image" />
  ) : (
    <Skeleton style={StyleSheet.absoluteFill} />
  );
}

function OriginalPreview({ access, file }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, doneBytes } = useSharedMediaUri(access, file);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (!query.data) {
    return (
      <View style={styles.progress}>
        <ProgressBar fraction={doneBytes / Math.max(file.sizeBytes, 1)} label={t('common.loading')} />
        <Text variant="caption" color="textSecondary" isCentered isTabular>
          {describeProgress(doneBytes, file.sizeBytes)}
        </Text>
      </View>
    );
  }
  return (
    <DecodedMedia
      file={file}
      uri={query.data}
      kind={getFileCategory(file.name) === 'image' ? 'image' : 'video'}
    />
  );
}

function TextPreview({ access, file }: PreviewProps): ReactElement {
  const styles = useStyles();
  const { data: text, error, refetch } = useSharedText(access, file);
  if (hasErrorCode(error, 'not_text')) return <FilePlaceholder file={file} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (text === undefined) return <Skeleton style={StyleSheet.absoluteFill} />;
  return (
    <ScrollView contentContainerStyle={styles.text}>
      <Text variant="subhead" selectable>
        {text}
      </Text>
    </ScrollView>
  );
}

export function SharedFilePreview(props: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { file } = props;
  const [isDownloadAllowed, setIsDownloadAllowed] = useState(file.sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES);
  const viewer = getFileViewer(file.name, file.sizeBytes);

  function renderPreview(): ReactElement {
    if (viewer === 'text') return <TextPreview {...props} />;
    if (viewer !== 'video' && file.hasPreview) return <RenditionPreview {...props} />;
    if (viewer === 'system') return <FilePlaceholder file={file} />;
    if (isDownloadAllowed) return <OriginalPreview {...props} />;
    return (
      <FilePlaceholder
        file={file}
        action={{ label: t('sharing.link.downloadToView'), onPress: () => setIsDownloadAllowed(true) }}
      />
    );
  }

  return <View style={styles.frame}>{renderPreview()}</View>;
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  media: { flex: 1, backgroundColor: palette.black },
  progress: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  text: { padding: spacing.lg },
}));
