import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { AccountServices } from '@/services/account/accountServices';

/** Why the app shows sign-in although the user did not sign out. */
export type SignOutReason = 'sessionExpired' | 'deviceRevoked' | 'accountDeleted';

export type SessionState =
  /** The stores are being read at launch, or erased. */
  | { status: 'loading' }
  /** The stores could not be read or erased, typically because the phone is locked. `launch` retries. */
  | { status: 'unavailable'; errorCode: ErrorCode }
  /** `email` is the account whose key and index the device still holds. */
  | { status: 'signedOut'; reason: SignOutReason | null; email: string | null }
  | { status: 'keySetup'; email: string }
  | { status: 'keyUnlock'; email: string }
  | { status: 'signedIn'; email: string; services: AccountServices };

export interface Credentials {
  email: string;
  password: string;
}
