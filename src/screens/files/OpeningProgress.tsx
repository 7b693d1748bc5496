import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing, Text } from '@/components';
import { useSyncState } from '@/state/fileSync';
import { spacing } from '@/theme';

import { describeTransfer } from './describeEntry';

/** Shows the download of a file that is being opened, and then its decryption. */
export function OpeningProgress({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const transfer = useSyncState(({ transfers }) => transfers[id]);
  const download = transfer?.direction === 'download' ? transfer : undefined;
  const label = download ? describeTransfer(download) : t('files.opening.preparing');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ProgressRing fraction={download?.fraction ?? null} />
      <Text variant="subhead" color="textSecondary" isTabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
