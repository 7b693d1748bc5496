import type { ReactNode } from 'react';

export interface VideoViewProps {
  /** From `FileSystem.getDisplayUri`. */
  uri: string;
  /** Playback starts when this becomes true, and pauses when it becomes false. */
  isActive: boolean;
  onError(): void;
}

/** A player with the system's controls, which fills its parent. */
export type VideoView = (props: VideoViewProps) => ReactNode;
