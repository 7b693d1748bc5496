import type { KeyboardEvent, ReactElement } from 'react';

import { formatBytes, joinDetails } from '@/lib/format';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import { i18n } from '@/locales';
import type { LinkAccess } from '@/services/sharing/linkContents';

import { downloadFile } from '../download/downloadStore';
import { navigateTo, type ViewerLocation } from '../hooks';
import { IconButton, PrimaryButton } from './controls';
import { DownloadList } from './DownloadList';
import { FilePreview } from './FilePreview';

const INDEX_STEPS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface PreviewDialogProps {
  access: LinkAccess;
  location: ViewerLocation;
  /** The files that Previous and Next move through. */
  files: SharedFile[];
}

function showModal(dialog: HTMLDialogElement): () => void {
  dialog.showModal();
  return () => dialog.close();
}

export function PreviewDialog({ access, location, files }: PreviewDialogProps): ReactElement | null {
  const index = files.findIndex(({ id }) => id === location.fileId);
  const file = files[index];
  if (!file) return null;

  function moveBy(step: number): void {
    const fileId = files.at((index + step) % files.length)?.id ?? null;
    navigateTo({ ...location, fileId }, 'replaceState');
  }

  function handleKeyDown({ key, target }: KeyboardEvent): void {
    const step = INDEX_STEPS_BY_KEY[key];
    // A focused player seeks with the arrow keys.
    if (step && !(target instanceof HTMLMediaElement)) moveBy(step);
  }

  return (
    <dialog
      ref={showModal}
      className="preview-dialog"
      aria-label={file.name}
      onCancel={() => history.back()}
      onKeyDown={handleKeyDown}
    >
      <header>
        <IconButton icon="close" label={i18n.t('common.close')} onClick={() => history.back()} />
        <span className="row-label">
          <bdi>{file.name}</bdi>
          <small>
            {joinDetails(
              formatBytes(file.sizeBytes),
              i18n.t('sharing.link.position', { index: index + 1, count: files.length }),
            )}
          </small>
        </span>
      </header>
      <div className="preview-stage">
        <FilePreview key={file.id} access={access} file={file} />
      </div>
      <footer>
        <DownloadList />
        {files.length > 1 && (
          <IconButton
            icon="chevron-back"
            label={i18n.t('sharing.link.previous')}
            onClick={() => moveBy(-1)}
          />
        )}
        <PrimaryButton icon="download-outline" onClick={() => downloadFile(access, file)}>
          {i18n.t('sharing.link.download')}
        </PrimaryButton>
        {files.length > 1 && (
          <IconButton icon="chevron-forward" label={i18n.t('sharing.link.next')} onClick={() => moveBy(1)} />
        )}
      </footer>
    </dialog>
  );
}
