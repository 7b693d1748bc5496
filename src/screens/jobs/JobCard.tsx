import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow, Card, showErrorToast, type IconName } from '@/components';
import type { CurrentJob } from '@/lib/jobs/jobProgress';
import { useCellularConfirmation, useJobControl } from '@/state/jobs';

import { describeJob, type JobAction } from './describeJob';
import { StatusHeading } from './StatusHeading';
import { ThumbnailStrip } from './ThumbnailStrip';

const ACTION_ICONS: Partial<Record<JobAction, IconName>> = { pause: 'pause', resume: 'play' };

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
