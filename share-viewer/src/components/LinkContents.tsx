import { useMemo, useState, type ReactElement } from 'react';

import { joinDetails } from '@/lib/format';
import { describeExpiry, describeFiles, getShareTitle } from '@/lib/sharing/describeShare';
import { getFilesWithin, listSharedFolder } from '@/lib/sharing/sharedFolder';
import { i18n } from '@/locales';
import type { OpenedLink } from '@/services/sharing/linkContents';

import { downloadArchive, downloadFile } from '../download/downloadStore';
import { useViewerLocation } from '../hooks';
import { getPictureVariant } from '../pictureVariant';
import { IconButton, PrimaryButton } from './controls';
import { DownloadList } from './DownloadList';
import { FilePreview } from './FilePreview';
import { FolderView } from './FolderView';
import { Icon } from './Icon';
import { PreviewDialog } from './PreviewDialog';

export function LinkContents({ link }: { link: OpenedLink }): ReactElement {
  const { access } = link;
  const [nowMs] = useState(Date.now);
  const location = useViewerLocation();
  const { folderPath } = location;
  const { files, listing } = useMemo(
    () => ({
      files: getFilesWithin(link.files, folderPath),
      listing: listSharedFolder(
        link.files,
        folderPath,
        (file) => getPictureVariant(file, 'thumbnail') !== null,
      ),
    }),
    [link, folderPath],
  );
  const onlyFile = link.files.length === 1 ? link.files[0] : undefined;
  const title = onlyFile?.name ?? folderPath.at(-1) ?? link.title;

  function startDownload(): void {
    if (onlyFile) downloadFile(access, onlyFile);
    else downloadArchive(access, title ?? i18n.t('sharing.link.archiveName'), files, folderPath);
  }

  return (
    <div className="contents">
      <div className="heading">
        {folderPath.length > 0 && (
          <IconButton icon="chevron-back" label={i18n.t('common.back')} onClick={() => history.back()} />
        )}
        <div>
          <h1 dir="auto">{getShareTitle(title, files.length)}</h1>
          <p>{joinDetails(describeFiles(files), describeExpiry(link.expiresAtMs, nowMs))}</p>
        </div>
      </div>
      <div className="listing">
        {link.damagedEntryCount > 0 && (
          <p className="notice" role="alert">
            {i18n.t('sharing.link.damagedEntries', { count: link.damagedEntryCount })}
          </p>
        )}
        {onlyFile ? (
          <FilePreview access={access} file={onlyFile} />
        ) : (
          <FolderView
            key={JSON.stringify(folderPath)}
            access={access}
            folderPath={folderPath}
            listing={listing}
          />
        )}
      </div>
      <div className="actions">
        {location.fileId === null && <DownloadList />}
        <PrimaryButton icon="download-outline" onClick={startDownload}>
          {i18n.t(onlyFile ? 'sharing.link.download' : 'sharing.link.downloadAll')}
        </PrimaryButton>
        <p className="lock-note">
          <Icon name="lock-closed" />
          {i18n.t('sharing.link.browserNote')}
        </p>
      </div>
      <PreviewDialog access={access} location={location} files={[...listing.tiles, ...listing.otherFiles]} />
    </div>
  );
}
