import type { StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader, ErrorState, IconButton, Screen, ThemeProvider, useBottomClearance } from '@/components';
import { formatBytes } from '@/lib/format';
import { useOpenedMedia } from '@/state/fileContent';
import { useNodeState } from '@/state/files';

import { CannotShowState } from './CannotShowState';
import { MediaView } from './MediaView';
import { OpeningProgress } from './OpeningProgress';
import { useFileExport } from './useFileExport';

type FileViewerProps = StaticScreenProps<{ id: string; kind: 'image' | 'video' }>;

export function FileViewerScreen({ route }: FileViewerProps): ReactElement {
  const { id, kind } = route.params;
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const node = useNodeState(id);
  const { name = '', content } = node.data ?? {};
  const media = useOpenedMedia(id, node.isPending ? undefined : (content?.sha256 ?? null));
  const { startExport, sheet } = useFileExport();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  function renderContent(): ReactElement {
    if (media.isError) return <ErrorState error={media.error} onRetry={() => void media.refetch()} />;
    if (media.isPending) return <OpeningProgress id={id} />;
    const { uri } = media.data;
    if (uri === failedUri) return <CannotShowState onOpenElsewhere={() => startExport({ id, name })} />;
    return <MediaView uri={uri} kind={kind} name={name} onError={() => setFailedUri(uri)} />;
  }

  const header = (
    <BackHeader title={name} subtitle={content ? formatBytes(content.sizeBytes) : undefined}>
      <IconButton
        icon="download-outline"
        label={t('files.actions.download')}
        onPress={() => startExport({ id, name })}
      />
    </BackHeader>
  );
  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      <Screen header={header}>
        <View style={{ flex: 1, paddingBottom }}>{renderContent()}</View>
        {sheet}
      </Screen>
    </ThemeProvider>
  );
}
