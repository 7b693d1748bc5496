export interface RestoreSource {
  deviceId: string;
  /** Null until the device list has been loaded once. */
  name: string | null;
  isThisDevice: boolean;
  isUnlinked: boolean;
  itemCount: number;
  lastBackupAtMs: number | null;
}

export interface RestoreSpaceCheck {
  /** Leaves out content that the phone is known to have. */
  requiredBytes: number;
  freeBytes: number;
  hasEnoughSpace: boolean;
}
