import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from '@/platform/videoView';

export function ExpoVideoView({ uri, isActive, onError }: VideoViewProps): ReactNode {
  const player = useVideoPlayer(uri);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => {
    if (isActive) player.play();
    else player.pause();
  }, [player, isActive]);

  // Android's default surface ignores the viewer's transforms and opacity.
  return (
    <VideoView player={player} style={StyleSheet.absoluteFill} nativeControls surfaceType="textureView" />
  );
}
