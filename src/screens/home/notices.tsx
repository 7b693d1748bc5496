import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconTile, Notice, Row, showErrorToast } from '@/components';
import type { CategoryTile } from '@/lib/jobs/backupStatus';
import { isMediaCategory } from '@/lib/jobs/categories';
import { describeOutcome } from '@/screens/jobs/describeOutcome';
import { useResolveAccess } from '@/state/backupOverview';
import { useJobControl, useUnseenJobResult } from '@/state/jobs';

/** The result of a job that the user has not opened yet. */
export function JobResultRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: job } = useUnseenJobResult();
  const jobControl = useJobControl();
  if (!job) return null;
  const { title, detail, icon, tone } = describeOutcome(job);
  return (
    <Row
      position="only"
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={detail}
      onPress={() => navigation.navigate('JobDetails', { jobId: job.id })}
      action={
        <IconButton
          icon="close"
          label={t('home.dismissResult')}
          onPress={() => jobControl.mutate({ jobId: job.id, action: 'dismiss' }, { onError: showErrorToast })}
          isPlain
        />
      }
    />
  );
}

interface LimitedAccessNoticeProps {
  /** `photo` stands for videos too, which share its permission. */
  category: 'photo' | 'contact';
  tiles: CategoryTile[];
}

export function LimitedAccessNotice({ category, tiles }: LimitedAccessNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const resolveAccess = useResolveAccess();
  const limitedTiles = tiles.filter(
    (tile) =>
      tile.permission === 'limited' &&
      (isMediaCategory(tile.category) ? 'photo' : tile.category) === category,
  );
  if (limitedTiles.length === 0) return null;
  return (
    <Notice
      icon="eye-off"
      message={t(`home.limitedAccess.${category}`, {
        count: sumBy(limitedTiles, (tile) => tile.localItemCount),
      })}
      action={{
        label: t(`home.limitedAccess.widen.${category}`),
        onPress: () => resolveAccess.mutate(category, { onError: showErrorToast }),
      }}
    />
  );
}
