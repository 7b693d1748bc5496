import { type ReactElement, useEffect, useRef } from 'react';

import type { VideoViewProps } from '@/platform/videoView';

export function BrowserVideoView({ uri, isActive, onError }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (!isActive) return videoRef.current?.pause();
    // `play` rejects when a pause interrupts it. A source that fails reaches `onError` as an event.
    videoRef.current?.play().catch(console.debug);
  }, [isActive, uri]);

  return <video ref={videoRef} className="video" src={uri} controls playsInline onError={onError} />;
}
