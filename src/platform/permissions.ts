export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PermissionGuarded {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
}

export interface LimitedAccessGuarded extends PermissionGuarded {
  /** Shows the system picker in which the user widens a `limited` permission. */
  presentAccessPicker(): Promise<void>;
}
