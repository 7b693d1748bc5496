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

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      nativeControls
      // The full-screen player is presented outside the app's views, where the passcode lock cannot cover it.
      fullscreenOptions={{ enable: false }}
      // Android's default surface ignores the viewer's transforms and opacity.
      surfaceType="textureView"
    />
  );
}
