import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppServices } from '@/state/services';

interface MediaViewProps {
  uri: string;
  kind: 'image' | 'video';
  name: string;
  onError: () => void;
}

/** Shows a decrypted image or video, and fills its parent. */
export function MediaView({ uri, kind, name, onError }: MediaViewProps): ReactElement {
  const { VideoView } = useAppServices().platform;
  if (kind === 'video') return <VideoView uri={uri} isActive onError={onError} />;
  // Decrypted pictures must not reach the image library's disk cache.
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      alt={name}
      onError={onError}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
