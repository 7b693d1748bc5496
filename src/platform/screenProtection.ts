export interface ScreenProtection {
  /** Screenshots stay blocked while any `key` blocks them. */
  setCaptureBlocked(key: string, isBlocked: boolean): Promise<void>;
  setAppSwitcherCovered(isCovered: boolean): Promise<void>;
}
