import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, showErrorToast } from '@/components';
import { getErrorCodeMessage } from '@/lib/errors/getErrorMessage';
import { useSyncErrorCode, useSyncNow, useSyncState } from '@/state/fileSync';
import { useIsOffline } from '@/state/network';
import { spacing } from '@/theme';

/** Says why changes are not getting through while the phone is online. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorCode = useSyncErrorCode();
  const hasLoaded = useSyncState((state) => state.hasLoaded);
  const isStorageFull = useSyncState(({ failures }) => Object.values(failures).includes('quota_exceeded'));
  const syncNow = useSyncNow();

  if (useIsOffline() || !hasLoaded) return null;
  if (errorCode) {
    return (
      <View style={styles.frame}>
        <Notice
          title={t('files.syncProblem.title')}
          message={getErrorCodeMessage(errorCode)}
          action={{
            label: t('common.tryAgain'),
            onPress: () => syncNow.mutate(undefined, { onError: showErrorToast }),
          }}
        />
      </View>
    );
  }
  if (!isStorageFull) return null;
  return (
    <View style={styles.frame}>
      <Notice
        tone="danger"
        title={t('files.syncProblem.storageFullTitle')}
        message={t('files.syncProblem.storageFullMessage')}
        action={{
          label: t('files.syncProblem.manageStorage'),
          onPress: () => navigation.navigate('Storage'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingBottom: spacing.md } });
