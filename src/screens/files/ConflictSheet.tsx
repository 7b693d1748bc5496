import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ErrorState,
  Group,
  RadioRow,
  Sheet,
  SheetHeader,
  showErrorToast,
  showToast,
  SkeletonRows,
  TextButton,
} from '@/components';
import { getKeptCopyName } from '@/lib/files/conflictNames';
import { formatBytes, formatRelativeTime, joinDetails } from '@/lib/format';
import { TRASH_RETENTION_DAYS } from '@/lib/sync/syncLimits';
import type { SyncNode } from '@/lib/sync/syncNode';
import type { ConflictChoice } from '@/services/files/conflicts';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useResolveConflict } from '@/state/fileActions';
import { useConflict } from '@/state/files';

interface ConflictSheetProps {
  /** The sheet is visible unless this is null. */
  copyId: string | null;
  onClose: () => void;
  onView: (node: SyncNode) => void;
}

export function ConflictSheet({ copyId, ...props }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('files.conflict.title');
  return (
    <Sheet isVisible={copyId !== null} onClose={props.onClose} label={title}>
      <SheetHeader title={title} subtitle={t('files.conflict.message')} onClose={props.onClose} />
      {copyId !== null && <ConflictChoices copyId={copyId} {...props} />}
    </Sheet>
  );
}

function ConflictChoices({ copyId, onClose, onView }: ConflictSheetProps & { copyId: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const conflict = useConflict(copyId);
  const resolveConflict = useResolveConflict();
  const [choice, setChoice] = useState<ConflictChoice>('both');

  if (conflict.isError) return <ErrorState error={conflict.error} onRetry={() => void conflict.refetch()} />;
  if (conflict.isPending) return <SkeletonRows rowCount={3} />;
  const { original, copy } = conflict.data;

  function renderVersion(version: 'original' | 'copy', node: SyncNode): ReactElement {
    const { name, content } = node.local;
    const details =
      content &&
      joinDetails(
        content.modifiedBy,
        formatRelativeTime(content.modifiedAtMs, nowMs),
        formatBytes(content.sizeBytes),
      );
    return (
      <RadioRow
        title={t(`files.conflict.${version}`)}
        subtitle={details ?? name}
        isSelected={choice === version}
        onPress={() => setChoice(version)}
        leadingAction={
          <TextButton
            label={t('files.conflict.view')}
            accessibilityLabel={t(
              version === 'copy' ? 'files.conflict.viewCopy' : 'files.conflict.viewOriginal',
            )}
            onPress={() => onView(node)}
          />
        }
      />
    );
  }

  function handleResolved(): void {
    showToast(t('files.conflict.resolved'));
    onClose();
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('files.conflict.title')}>
        <Group footer={t('files.conflict.footer', { dayCount: TRASH_RETENTION_DAYS })}>
          {original && renderVersion('original', original)}
          {renderVersion('copy', copy)}
          <RadioRow
            title={t('files.conflict.both')}
            subtitle={t('files.conflict.bothDescription', {
              name: getKeptCopyName(copy.local.name, copy.kind),
            })}
            isSelected={choice === 'both'}
            onPress={() => setChoice('both')}
          />
        </Group>
      </View>
      <Button
        label={t('files.conflict.confirm')}
        isLoading={resolveConflict.isPending}
        onPress={() =>
          resolveConflict.mutate({ copyId, choice }, { onSuccess: handleResolved, onError: showErrorToast })
        }
      />
    </>
  );
}
