import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader, Notice, Screen, showErrorToast, showToast, Text, useHardwareBack } from '@/components';
import { joinDetails } from '@/lib/format';
import { describeExpiry, describeFiles, getShareTitle } from '@/lib/sharing/describeShare';
import { getFilesWithin } from '@/lib/sharing/sharedFolder';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { OpenedLink } from '@/services/sharing/linkContents';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useSharedFileSaver } from '@/state/sharedFiles';
import { spacing } from '@/theme';

import { SaveFooter } from './SaveFooter';
import { SharedFileList } from './SharedFileList';
import { SharedFilePreview } from './SharedFilePreview';

export function OpenedLinkScreen({
  link,
  rootHeader,
}: {
  link: OpenedLink;
  rootHeader: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const [folderPath, setFolderPath] = useState<string[]>([]);
  const [selectedFile, setSelectedFile] = useState<SharedFile | null>(null);
  const saver = useSharedFileSaver(link.access, {
    onMediaSaved: () => showToast(t('sharing.link.savedMedia')),
    onError: showErrorToast,
  });
  const canGoBack = selectedFile !== null || folderPath.length > 0;
  useHardwareBack(canGoBack, goBack);

  function goBack(): void {
    if (selectedFile) setSelectedFile(null);
    else setFolderPath(folderPath.slice(0, -1));
  }

  const previewedFile = link.files.length === 1 ? link.files[0] : selectedFile;
  const files = previewedFile ? [previewedFile] : getFilesWithin(link.files, folderPath);
  return (
    <Screen
      header={canGoBack ? <BackHeader onBack={goBack} /> : rootHeader}
      footer={<SaveFooter files={files} isSingleFile={Boolean(previewedFile)} saver={saver} />}
    >
      <View style={styles.heading}>
        <Text variant={previewedFile ? 'heading' : 'title'} role="heading" numberOfLines={2}>
          {previewedFile?.name ?? folderPath.at(-1) ?? getShareTitle(link.title, files.length)}
        </Text>
        <Text variant="subhead" color="textSecondary">
          {joinDetails(describeFiles(files), describeExpiry(link.expiresAtMs, nowMs))}
        </Text>
        {link.damagedEntryCount > 0 && (
          <Notice message={t('sharing.link.damagedEntries', { count: link.damagedEntryCount })} />
        )}
      </View>
      {previewedFile && (
        <SharedFilePreview key={previewedFile.id} access={link.access} file={previewedFile} />
      )}
      {link.files.length > 1 && (
        // Hidden instead of unmounted, which keeps its scroll position.
        <View style={previewedFile ? styles.hidden : styles.list}>
          <SharedFileList
            key={JSON.stringify(folderPath)}
            link={link}
            folderPath={folderPath}
            onOpenFolder={(name) => setFolderPath([...folderPath, name])}
            onOpenFile={setSelectedFile}
            onExportFile={(file) => saver.save({ type: 'export', files: [file] })}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { flex: 1 },
  hidden: { display: 'none' },
});
