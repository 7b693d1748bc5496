import type { DeviceInfo } from '@/platform/deviceInfo';

export class FakeDeviceInfo implements DeviceInfo {
  readonly appVersion = '0.1.0';
  regionCode: string | null = 'US';
  timeZone = 'UTC';
  is24HourClock = true;

  constructor(
    readonly operatingSystem: DeviceInfo['operatingSystem'],
    readonly defaultName: string,
    readonly defaultServerUrl: string | null,
  ) {}

  getRegionCode(): string | null {
    return this.regionCode;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}
