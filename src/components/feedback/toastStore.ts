import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage, hasErrorCode } from '@/lib/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** The measured height of the latest toast. */
  height: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, height: 0 }));

/** Replaces the current toast. */
export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the user text for `error`, unless the operation was canceled. */
export function showErrorToast(error: unknown): void {
  if (!hasErrorCode(error, 'aborted')) showToast(getErrorMessage(error), { isError: true });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
