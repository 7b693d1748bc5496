import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import type { TileScope } from '@/lib/gallery/tileScope';
import type { Job } from '@/lib/jobs/jobTypes';
import { createSelection, NO_ITEMS, type CategorySelection } from '@/lib/jobs/selection';
import { useJobStarter } from '@/screens/jobs/useJobStarter';
import { useWaitForSave } from '@/state/gallery';

import type { SelectedTile } from './tileSelection';

function selectKind(tiles: SelectedTile[], kind: 'photo' | 'video'): CategorySelection {
  return { ...NO_ITEMS, includedIds: tiles.filter((tile) => tile.kind === kind).map(({ id }) => id) };
}

/** Saves through a restore job, which verifies, skips what the phone has and survives a restart. */
export function useSaveTiles(
  scope: TileScope,
  onStarted?: () => void,
): { save: (tiles: SelectedTile[]) => void; cellularSheet: ReactElement } {
  const { t } = useTranslation();
  const waitForSave = useWaitForSave();

  function showOutcome({ state, errorCode, done, failedCount }: Job): void {
    if (errorCode) showToast(getErrorCodeMessage(errorCode), { isError: state !== 'waitingNetwork' });
    else if (failedCount > 0) showToast(t('gallery.saveFailed', { count: failedCount }), { isError: true });
    else if (state === 'done')
      showToast(done > 0 ? t('gallery.saved', { count: done }) : t('gallery.alreadySaved'));
  }

  const { start, cellularSheet } = useJobStarter((jobId) => {
    showToast(t('gallery.saving'));
    onStarted?.();
    waitForSave(jobId).then(showOutcome, showErrorToast);
  });

  function save(tiles: SelectedTile[]): void {
    const selection = {
      ...createSelection([]),
      photo: selectKind(tiles, 'photo'),
      video: selectKind(tiles, 'video'),
    };
    start({ type: 'restore', sourceDeviceId: scope.type === 'device' ? scope.deviceId : null, selection });
  }

  return { save, cellularSheet };
}
