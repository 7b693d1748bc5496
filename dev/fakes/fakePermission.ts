import type { PermissionStatus } from '@/platform/permissions';

/** One system permission. As on a phone, only an undetermined one shows the prompt. */
export class FakePermission {
  /** What the user answers to the prompt. */
  promptResponse: Exclude<PermissionStatus, 'undetermined'> = 'granted';
  promptCount = 0;

  constructor(
    private readonly name: string,
    private readonly statuses = new Map<string, PermissionStatus>(),
  ) {}

  get status(): PermissionStatus {
    return this.statuses.get(this.name) ?? 'undetermined';
  }

  set status(status: PermissionStatus) {
    this.statuses.set(this.name, status);
  }

  get isAllowed(): boolean {
    return this.status === 'granted' || this.status === 'limited';
  }

  request(): PermissionStatus {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = this.promptResponse;
    }
    return this.status;
  }
}
