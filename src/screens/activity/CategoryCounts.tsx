import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Icon, IconTile, Row } from '@/components';
import type { JobSummary } from '@/lib/jobs/summaryTypes';
import { describeJobCounts, hasJobEnded } from '@/screens/jobs/describeOutcome';
import { CATEGORY_ICONS } from '@/screens/shared/categoryIcons';

export function CategoryCounts({
  summary: { job, categories },
}: {
  summary: JobSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  if (categories.length === 0) return null;
  return (
    <Group>
      {categories.map(({ category, ...counts }) => {
        const { total, done, skippedCount, failedCount } = counts;
        const finishedCount = done + skippedCount + failedCount;
        const isInProgress = !hasJobEnded(job) && finishedCount < total;
        return (
          <Row
            key={category}
            leading={<IconTile icon={CATEGORY_ICONS[category]} />}
            title={t(`common.categories.${category}`)}
            subtitle={
              isInProgress
                ? t('jobs.progress', { done: finishedCount, total })
                : describeJobCounts(job.type, counts)
            }
            trailing={done + skippedCount === total && <Icon name="checkmark-circle" color="success" />}
          />
        );
      })}
    </Group>
  );
}
