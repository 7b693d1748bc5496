import { showErrorToast, useHardwareBack } from '@/components';
import { useCaptureBlock } from '@/state/lock';
import { useCancelSignIn } from '@/state/session';

/** Blocks screenshots, and makes Back abandon the sign-in. Returns the handler for the header's Back. */
export function useKeyScreen(): () => void {
  const cancelSignIn = useCancelSignIn();
  const handleBack = (): void => cancelSignIn.mutate(undefined, { onError: showErrorToast });
  useCaptureBlock();
  useHardwareBack(true, handleBack);
  return handleBack;
}
