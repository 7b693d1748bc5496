import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmationSheet, Icon, showErrorToast, showToast } from '@/components';
import type { Person } from '@/database/faces/personQueries';
import { usePersonEdits } from '@/state/people';
import { spacing } from '@/theme';

import { FaceAvatar } from './FaceAvatar';

const AVATAR_SIZE = 96;

interface MergeSheetProps {
  source: Person;
  /** Null hides the sheet. */
  target: Person | null;
  onClose: () => void;
  onMerge?: () => void;
}

export function MergeSheet({ source, target, onClose, onMerge }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { merge, undoMerge } = usePersonEdits();
  const name = target?.label ?? source.label;

  async function mergeInto(targetId: string): Promise<void> {
    onClose();
    await merge(source.id, targetId);
    onMerge?.();
    showToast(t('people.merge.done'), {
      onUndo: () => void undoMerge(source.id, targetId).catch(showErrorToast),
    });
  }

  return (
    <ConfirmationSheet
      isVisible={target !== null}
      onClose={onClose}
      title={t('people.merge.confirmTitle')}
      message={name ? t('people.merge.confirmMessageNamed', { name }) : t('people.merge.confirmMessage')}
      confirmLabel={t('people.merge.confirm')}
      onConfirm={() => target && void mergeInto(target.id).catch(showErrorToast)}
    >
      <View style={styles.faces}>
        <FaceAvatar person={source} size={AVATAR_SIZE} />
        <Icon name="add" color="textSecondary" />
        {target && <FaceAvatar person={target} size={AVATAR_SIZE} />}
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
