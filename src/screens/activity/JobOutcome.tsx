import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group, IconTile, Notice, Row, Text } from '@/components';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import { formatBytes, formatRelativeTime, joinDetails } from '@/lib/format';
import type { JobSummary } from '@/lib/jobs/summaryTypes';
import { describeOutcome } from '@/screens/jobs/describeOutcome';
import { useCurrentTimeMs } from '@/state/currentTime';
import { spacing } from '@/theme';

import { CategoryCounts } from './CategoryCounts';

/** The totals of a job that has ended. */
export function JobOutcome({ summary }: { summary: JobSummary }): ReactElement {
  const { job, unsupportedFields } = summary;
  const { t, i18n } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const { title, detail, icon, tone } = describeOutcome(job);
  return (
    <>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} isLarge />
        <Text variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text isCentered>{detail}</Text>
        <Text variant="subhead" color="textSecondary" isCentered>
          {joinDetails(
            formatRelativeTime(job.endedAtMs ?? job.startedAtMs, nowMs),
            job.bytesDone > 0 && formatBytes(job.bytesDone),
          )}
        </Text>
      </View>
      {job.state === 'failed' && (
        <Notice tone="danger" message={getErrorCodeMessage(job.errorCode ?? 'unknown')} />
      )}
      <CategoryCounts summary={summary} />
      {unsupportedFields.length > 0 && (
        <Group
          title={t('activity.details.unsupportedFields')}
          footer={t('activity.details.unsupportedFieldsHint')}
        >
          {unsupportedFields.map(({ field, itemCount }) => (
            <Row
              key={field}
              title={i18n.t(`records.fields.${field}`, { defaultValue: field })}
              value={t('common.itemCount', { count: itemCount })}
            />
          ))}
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.md },
  title: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
