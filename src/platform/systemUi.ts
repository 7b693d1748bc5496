export interface PickedFile {
  /** A copy in the cache directory, which the caller removes. */
  uri: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number;
}

export type HapticFeedback = 'success' | 'error' | 'selection';

/** The parts of the interface that the operating system presents. */
export interface SystemUi {
  /** Returns an empty list when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
  hideSplashScreen(): void;
  /** Drops the decoded images that image views hold in memory and on disk. */
  clearImageCache(): Promise<void>;
}
