import type { ReactElement } from 'react';

import { useAppServices } from '@/state/services';

import { ZoomableImage } from './ZoomableImage';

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
  return <ZoomableImage uri={uri} name={name} onError={onError} />;
}
