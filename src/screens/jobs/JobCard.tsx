import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow, Card, showErrorToast, type IconName } from '@/components';
import type { CurrentJob, JobThumbnail } from '@/lib/jobs/viewTypes';
import { LibraryThumbnail, StoredThumbnail } from '@/screens/shared/thumbnails';
import { useCellularConfirmation, useJobControl } from '@/state/jobs';
import { radii, spacing } from '@/theme';

import { describeJob, type JobAction } from './describeJob';
import { StatusHeading } from './StatusHeading';

const THUMBNAIL_SLOT_COUNT = 7;
const ACTION_ICONS: Partial<Record<JobAction, IconName>> = { pause: 'pause', resume: 'play' };

function ThumbnailStrip({ thumbnails }: { thumbnails: JobThumbnail[] }): ReactElement {
  return (
    <View aria-hidden style={styles.strip}>
      {thumbnails.map((thumbnail) => {
        const style = [styles.slot, !thumbnail.isDone && styles.pending];
        return thumbnail.source === 'library' ? (
          <LibraryThumbnail key={thumbnail.key} localId={thumbnail.localId} style={style} />
        ) : (
          <StoredThumbnail key={thumbnail.key} itemId={thumbnail.itemId} style={style} />
        );
      })}
      {Array.from({ length: THUMBNAIL_SLOT_COUNT - thumbnails.length }, (_, index) => (
        <View key={index} style={styles.slot} />
      ))}
    </View>
  );
}

/** The progress and the controls of a job that has not ended. */
export function JobCard({ job }: { job: CurrentJob }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobControl = useJobControl();
  const cellularConfirmation = useCellularConfirmation();
  const { action, ...status } = describeJob(job);

  function runAction(chosenAction: JobAction | 'cancel'): void {
    if (chosenAction === 'manageStorage') navigation.navigate('Storage');
    else if (chosenAction === 'allowCellular') cellularConfirmation.confirm();
    else jobControl.mutate({ jobId: job.id, action: chosenAction }, { onError: showErrorToast });
  }

  return (
    <Card>
      <StatusHeading status={status} />
      {job.progress.thumbnails.length > 0 && <ThumbnailStrip thumbnails={job.progress.thumbnails} />}
      <ButtonRow
        buttons={[
          {
            label: t(`jobs.actions.${action}`),
            icon: ACTION_ICONS[action],
            variant: action === 'pause' ? 'secondary' : 'primary',
            isCompact: true,
            onPress: () => runAction(action),
          },
          {
            label: t('jobs.actions.cancel'),
            variant: 'secondary',
            isCompact: true,
            onPress: () => runAction('cancel'),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  slot: { flex: 1, aspectRatio: 1, borderRadius: radii.thumbnail + 2 },
  pending: { opacity: 0.35 },
});
