import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import type { Item } from '@/database/schema/items';
import { useOriginal } from '@/state/originals';
import { useAppServices } from '@/state/services';
import { palette, radii } from '@/theme';

import { DownloadStatus, UnsupportedFormatStatus } from './PageStatus';
import { RenditionLayers } from './PictureLayers';

interface VideoPageProps {
  item: Item;
  isCurrent: boolean;
  /** Keeps the player's own controls clear of the viewer's. */
  playerInsets: { top: number; bottom: number };
}

/** Downloads only when asked, because a video can be gigabytes. */
export function VideoPage({ item, isCurrent, playerInsets }: VideoPageProps): ReactElement {
  const { t } = useTranslation();
  const { VideoView } = useAppServices().platform;
  const original = useOriginal(item);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const isPlayable = original.uri !== undefined && !isUndecodable;

  return (
    <View style={[styles.frame, playerInsets]}>
      {isPlayable ? (
        <View style={StyleSheet.absoluteFill}>
          <VideoView uri={original.uri!} isActive={isCurrent} onError={() => setIsUndecodable(true)} />
        </View>
      ) : (
        <RenditionLayers item={item} />
      )}
      {original.status === 'idle' && (
        <Touchable
          aria-label={t('gallery.viewer.play')}
          onPress={() => original.download()}
          style={styles.playButton}
        >
          <Icon name="play" size={32} fixedColor={palette.white} />
        </Touchable>
      )}
      <DownloadStatus original={original} sizeBytes={item.sizeBytes} />
      {isUndecodable && <UnsupportedFormatStatus />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: 72,
    height: 72,
    paddingLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.mediaScrim,
  },
});
