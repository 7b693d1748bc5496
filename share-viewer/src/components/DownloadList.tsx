import type { ReactElement } from 'react';

import { getErrorMessage } from '@/lib/errors';
import { joinDetails } from '@/lib/format';
import { describeProgress } from '@/lib/sharing/describeShare';
import { i18n } from '@/locales';

import { type DownloadStatus, useDownloadStore } from '../download/downloadStore';
import { IconButton } from './controls';

function DownloadRow({ name, doneBytes, totalBytes, error, cancel }: DownloadStatus): ReactElement {
  const hasFailed = error !== undefined;
  return (
    <div className="download">
      <span className="row-label">
        <bdi>{name}</bdi>
        {hasFailed ? (
          <small className="error" role="alert">
            {getErrorMessage(error)}
          </small>
        ) : (
          <>
            <progress
              value={doneBytes}
              max={totalBytes}
              aria-label={i18n.t('sharing.link.downloading', { name })}
            />
            <small>
              {joinDetails(describeProgress(doneBytes, totalBytes), i18n.t('sharing.link.keepOpen'))}
            </small>
          </>
        )}
      </span>
      <IconButton
        icon="close"
        label={i18n.t(hasFailed ? 'sharing.link.dismiss' : 'common.cancel')}
        onClick={cancel}
      />
    </div>
  );
}

export function DownloadList(): ReactElement[] {
  return [...useDownloadStore()].map(([key, status]) => <DownloadRow key={key} {...status} />);
}
