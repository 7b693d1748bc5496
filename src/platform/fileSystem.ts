/** Byte-range access to files by URI. Names of new files come from the app, never from a server. */
export interface FileSystem {
  /** Persistent, and included in system backups: holds ciphertext only. Ends with a slash. */
  documentDirectoryUri: string;
  /** The system may purge it. The only location for plaintext. Ends with a slash. */
  cacheDirectoryUri: string;
  /** Returns null when the file does not exist. */
  getSize(uri: string): Promise<number | null>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file and its parent directories when they are missing. */
  append(uri: string, bytes: Uint8Array): Promise<void>;
  /** Renames atomically, creating parent directories. `targetUri` must not exist. */
  move(sourceUri: string, targetUri: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(uri: string): Promise<void>;
  /** Returns the direct children, or an empty list when the directory does not exist. */
  listDirectory(directoryUri: string): Promise<DirectoryEntry[]>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI from which an image or video view can load the file. */
  getDisplayUri(uri: string): Promise<string>;
}

export interface DirectoryEntry {
  uri: string;
  /** Not percent-encoded. */
  name: string;
  isDirectory: boolean;
  /** For a directory, the total of its contents. */
  sizeBytes: number;
}
