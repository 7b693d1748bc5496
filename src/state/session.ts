import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { countPendingNodes } from '@/database/files/syncNodes';
import {
  changeAccountPassword,
  changeKeyPassphrase,
  type PassphraseChange,
  type PasswordChange,
} from '@/services/auth/credentialChanges';
import type { Credentials, SessionState } from '@/services/auth/sessionState';

import { useAccountServices, useAppServices } from './services';

type Action<Input = void> = UseMutationResult<void, Error, Input>;

export function useSessionState(): SessionState {
  return useStore(useAppServices().session.state);
}

/** The account that the session is about, or an empty string without one. */
export function useSessionEmail(): string {
  return useStore(useAppServices().session.state, (state) => ('email' in state ? (state.email ?? '') : ''));
}

export function useLaunch(): Action {
  return useMutation({ mutationFn: useAppServices().launch });
}

export function useSetServerUrl(): Action<string> {
  return useMutation({ mutationFn: useAppServices().session.setServerUrl });
}

export function useSignUp(): Action<Credentials> {
  return useMutation({ mutationFn: useAppServices().session.signUp });
}

export function useSignIn(): Action<Credentials> {
  return useMutation({ mutationFn: useAppServices().session.signIn });
}

export function useCancelSignIn(): Action {
  return useMutation({ mutationFn: useAppServices().session.cancelSignIn });
}

export function useCreateKey(): Action<string> {
  return useMutation({ mutationFn: useAppServices().session.createKey });
}

export function useUnlockKey(): Action<string> {
  return useMutation({ mutationFn: useAppServices().session.unlockKey });
}

export function useSignOut(): Action {
  const { session, platform } = useAppServices();
  // The calling screen is gone by the time the server answers.
  return useMutation({ mutationFn: session.signOut, onError: (error) => platform.reportError(error) });
}

export function useDeleteAccount(): Action<string> {
  return useMutation({ mutationFn: useAppServices().session.deleteAccount });
}

export function useChangePassword(): Action<PasswordChange> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: (change) => changeAccountPassword(context, change) });
}

export function useChangePassphrase(): Action<PassphraseChange> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: (change) => changeKeyPassphrase(context, change) });
}

/** The number of files and folders whose changes a sign-out would lose. */
export function usePendingFileCount(): UseQueryResult<number> {
  const { database } = useAccountServices().context;
  return useQuery({ queryKey: ['files', 'pendingCount'], queryFn: () => countPendingNodes(database) });
}
