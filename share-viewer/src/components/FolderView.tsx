import { useEffect, useState, type ReactElement } from 'react';

import { getFileCategory } from '@/lib/files/fileTypes';
import { formatBytes } from '@/lib/format';
import { describeFiles, getContentKind } from '@/lib/sharing/describeShare';
import type { SharedFolderListing } from '@/lib/sharing/sharedFolder';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import { i18n } from '@/locales';
import type { LinkAccess } from '@/services/sharing/linkContents';

import { downloadFile } from '../download/downloadStore';
import { navigateTo, useBlobSource, useIsNearViewport, usePicture } from '../hooks';
import { IconButton } from './controls';
import { FileIcon, Icon } from './Icon';

/** More entries are rendered as the end of the page comes near. */
const PAGE_ENTRY_COUNT = 120;

interface FileProps {
  access: LinkAccess;
  file: SharedFile;
}

function TilePicture({ access, file }: FileProps): ReactElement | null {
  const picture = usePicture(access, file, 'thumbnail');
  const imageRef = useBlobSource(picture.data);
  const [isUndecodable, setIsUndecodable] = useState(false);
  if (picture.isError || isUndecodable) return <span className="tile-name">{file.name}</span>;
  return picture.data ? <img ref={imageRef} alt="" onError={() => setIsUndecodable(true)} /> : null;
}

function Tile({ access, file, onOpen }: FileProps & { onOpen: () => void }): ReactElement {
  const [isNear, ref] = useIsNearViewport();
  return (
    <button ref={ref} type="button" className="tile" aria-label={file.name} onClick={onOpen}>
      {isNear && <TilePicture access={access} file={file} />}
      {getContentKind(file) === 'video' && (
        <span className="play-badge">
          <Icon name="play" />
        </span>
      )}
    </button>
  );
}

function RowLabel({ name, details }: { name: string; details: string }): ReactElement {
  return (
    <span className="row-label">
      <bdi>{name}</bdi>
      <small>{details}</small>
    </span>
  );
}

function PageEnd({ onReach }: { onReach: () => void }): ReactElement {
  const [isNear, ref] = useIsNearViewport();
  useEffect(() => {
    if (isNear) onReach();
  }, [isNear, onReach]);
  return <div ref={ref} />;
}

export function FolderView({
  access,
  folderPath,
  listing,
}: {
  access: LinkAccess;
  folderPath: string[];
  listing: SharedFolderListing;
}): ReactElement {
  const [entryLimit, setEntryLimit] = useState(PAGE_ENTRY_COUNT);
  const tiles = listing.tiles.slice(0, entryLimit);
  const subfolders = listing.subfolders.slice(0, entryLimit - tiles.length);
  const otherFiles = listing.otherFiles.slice(0, entryLimit - tiles.length - subfolders.length);
  const rowCount = subfolders.length + otherFiles.length;
  const openFile = (file: SharedFile): void => navigateTo({ folderPath, fileId: file.id });

  return (
    <>
      {tiles.length > 0 && (
        <div className="grid">
          {tiles.map((file) => (
            <Tile key={file.id} access={access} file={file} onOpen={() => openFile(file)} />
          ))}
        </div>
      )}
      {rowCount > 0 && (
        <ul className="rows">
          {subfolders.map(({ name, files }) => (
            <li key={`folder:${name}`}>
              <button
                type="button"
                className="row"
                onClick={() => navigateTo({ folderPath: [...folderPath, name], fileId: null })}
              >
                <FileIcon category="folder" />
                <RowLabel name={name} details={describeFiles(files)} />
                <Icon name="chevron-forward" />
              </button>
            </li>
          ))}
          {otherFiles.map((file) => (
            <li key={file.id}>
              <button type="button" className="row" onClick={() => openFile(file)}>
                <FileIcon category={getFileCategory(file.name)} />
                <RowLabel name={file.name} details={formatBytes(file.sizeBytes)} />
              </button>
              <IconButton
                icon="download-outline"
                label={i18n.t('sharing.link.downloadNamed', { name: file.name })}
                onClick={() => downloadFile(access, file)}
              />
            </li>
          ))}
        </ul>
      )}
      {tiles.length + rowCount === entryLimit && (
        <PageEnd key={entryLimit} onReach={() => setEntryLimit(entryLimit + PAGE_ENTRY_COUNT)} />
      )}
    </>
  );
}
