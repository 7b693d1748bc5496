export interface DeviceInfo {
  operatingSystem: 'ios' | 'android';
  /** The name that the device gets until the user changes it. */
  defaultName: string;
  appVersion: string;
  /** Null when the build names no server. */
  defaultServerUrl: string | null;
  /** ISO 3166-1 alpha-2. */
  getRegionCode(): string | null;
  /** IANA identifier. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}
