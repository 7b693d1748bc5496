import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorState,
  Group,
  Row,
  Sheet,
  SheetHeader,
  showErrorToast,
  showToast,
  SkeletonRows,
} from '@/components';
import { formatBytes, formatRelativeTime, joinDetails } from '@/lib/format';
import { TRASH_RETENTION_DAYS } from '@/lib/sync/syncLimits';
import type { SyncNode } from '@/lib/sync/syncNode';
import type { ConflictChoice } from '@/services/files/conflicts';
import { useCurrentTimeMs } from '@/state/currentTime';
import { useResolveConflict } from '@/state/fileActions';
import { useConflict } from '@/state/files';
import { spacing } from '@/theme';

import { FileTile } from './FileTile';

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

  if (conflict.isError) return <ErrorState error={conflict.error} onRetry={() => void conflict.refetch()} />;
  if (conflict.isPending) return <SkeletonRows rowCount={2} />;
  const { original, copy } = conflict.data;

  function renderVersion(title: string, node: SyncNode): ReactElement {
    const { name, content } = node.local;
    const details =
      content &&
      joinDetails(
        content.modifiedBy,
        formatRelativeTime(content.modifiedAtMs, nowMs),
        formatBytes(content.sizeBytes),
      );
    return (
      <Row
        title={title}
        subtitle={details ?? name}
        leading={<FileTile name={name} kind={node.kind} />}
        onPress={() => onView(node)}
        hasChevron
      />
    );
  }

  function handleResolved(): void {
    showToast(t('files.conflict.resolved'));
    onClose();
  }

  function renderChoice(
    choice: ConflictChoice,
    label: string,
    variant: 'primary' | 'secondary',
  ): ReactElement {
    return (
      <Button
        label={label}
        variant={variant}
        isDisabled={resolveConflict.isPending}
        onPress={() =>
          resolveConflict.mutate({ copyId, choice }, { onSuccess: handleResolved, onError: showErrorToast })
        }
      />
    );
  }

  return (
    <>
      <Group footer={t('files.conflict.footer', { dayCount: TRASH_RETENTION_DAYS })}>
        {original && renderVersion(t('files.conflict.original'), original)}
        {renderVersion(t('files.conflict.copy'), copy)}
      </Group>
      {original ? (
        <View style={styles.choices}>
          {renderChoice('both', t('files.conflict.keepBoth'), 'primary')}
          {renderChoice('original', t('files.conflict.keepOriginal'), 'secondary')}
          {renderChoice('copy', t('files.conflict.keepCopy'), 'secondary')}
        </View>
      ) : (
        <View style={styles.choices}>
          {renderChoice('copy', t('files.conflict.keepCopy'), 'primary')}
          {renderChoice('original', t('files.conflict.deleteCopy'), 'secondary')}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm } });
