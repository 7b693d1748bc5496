export interface BackgroundScheduler {
  /** Registers or unregisters the periodic task that the entry point defines. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
