import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/lib/format';
import { MAX_FAILURE_COUNT } from '@/lib/lock/lockPolicy';
import { useEnterPasscode, useLockState } from '@/state/lock';

import { PasscodePad, type PasscodePadProps } from './PasscodePad';

interface CurrentPasscodePadProps extends Pick<PasscodePadProps, 'title' | 'extraKey'> {
  onAccepted?: () => Promise<void> | void;
}

/** Asks for the stored passcode. Wrong entries count toward the block wherever it is shown. */
export function CurrentPasscodePad({ onAccepted, ...padProps }: CurrentPasscodePadProps): ReactElement {
  const { t } = useTranslation();
  const blockedSeconds = useLockState('blockedSeconds');
  const remainingAttemptCount = useLockState('remainingAttemptCount');
  const enterPasscode = useEnterPasscode();

  function getStatusMessage(): string | null {
    if (blockedSeconds > 0) return t('lock.blocked', { time: formatDuration(blockedSeconds * 1_000) });
    // An attempt is counted before it is checked.
    if (enterPasscode.isPending || remainingAttemptCount === MAX_FAILURE_COUNT) return null;
    return t('lock.wrong', { count: remainingAttemptCount });
  }

  async function handleComplete(passcode: string): Promise<boolean> {
    const isAccepted = await enterPasscode.mutateAsync(passcode);
    if (isAccepted) await onAccepted?.();
    return isAccepted;
  }

  return (
    <PasscodePad
      {...padProps}
      errorMessage={getStatusMessage()}
      isDisabled={blockedSeconds > 0}
      onComplete={handleComplete}
    />
  );
}
