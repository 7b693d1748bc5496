import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, Row, type RowPosition } from '@/components';
import { formatRelativeTime, joinDetails } from '@/lib/format';
import type { Job } from '@/lib/jobs/jobTypes';
import { describeOutcome } from '@/screens/jobs/describeOutcome';
import { useCurrentTimeMs } from '@/state/currentTime';

export function HistoryRow({ job, position }: { job: Job; position: RowPosition }): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const { title, detail, icon, tone } = describeOutcome(job);
  return (
    <Row
      position={position}
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={joinDetails(formatRelativeTime(job.endedAtMs ?? job.startedAtMs, nowMs), detail)}
      hasChevron
      onPress={() => navigation.navigate('JobDetails', { jobId: job.id })}
    />
  );
}
