import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ProgressBar, Text } from '@/components';
import { describeProgress, getContentKind } from '@/lib/sharing/describeShare';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { SharedFileSaver } from '@/state/sharedFiles';

import { LockNote } from '../LockNote';

interface SaveFooterProps {
  files: SharedFile[];
  isSingleFile: boolean;
  saver: SharedFileSaver;
}

export function SaveFooter({ files, isSingleFile, saver }: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  if (saver.progress) {
    const { doneBytes, totalBytes } = saver.progress;
    return (
      <>
        <ProgressBar fraction={doneBytes / Math.max(totalBytes, 1)} label={t('sharing.link.download')} />
        <Text variant="caption" color="textSecondary" isCentered isTabular>
          {describeProgress(doneBytes, totalBytes)}
        </Text>
        <Button label={t('common.cancel')} variant="secondary" onPress={saver.cancel} />
      </>
    );
  }

  const media = files.filter((file) => getContentKind(file) !== 'file');
  const singleFile = isSingleFile ? files[0] : undefined;
  return (
    <>
      {media.length > 0 && (
        <Button
          label={
            singleFile ? t('sharing.link.saveMedia') : t('sharing.link.saveAllMedia', { count: media.length })
          }
          icon="download-outline"
          onPress={() => saver.save({ type: 'media', files: media })}
        />
      )}
      {singleFile && (
        <Button
          label={t('sharing.link.saveFile')}
          icon="share-outline"
          variant={media.length > 0 ? 'secondary' : 'primary'}
          onPress={() => saver.save({ type: 'export', files: [singleFile] })}
        />
      )}
      <LockNote text={t('sharing.link.appNote')} />
    </>
  );
}
