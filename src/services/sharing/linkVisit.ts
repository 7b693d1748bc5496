import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '@/lib/api/apiClient';
import { getLinkContents, getLinkInfo, type LinkInfo, openLink } from '@/lib/api/generated';
import { decodeBase64, encodeBase64 } from '@/lib/bytes/encoding';
import { deriveShareKeys } from '@/lib/crypto/shareKeys';
import { hasErrorCode } from '@/lib/errors/appError';
import type { LinkProblem } from '@/lib/sharing/describeShare';
import type { ShareAddress } from '@/lib/sharing/shareUrl';

import { decryptLinkContents, type LinkPlatform, type OpenedLink } from './linkContents';
import { readVisitRecord, type VisitRecord, type VisitStorage } from './visitStorage';

/** Waits for the password, or for consent to use a view. */
export interface PromptState {
  status: 'prompt';
  info: LinkInfo;
  isOpening: boolean;
  /** From the previous attempt. */
  error?: unknown;
}

export type VisitState =
  | { status: 'loading' }
  | { status: 'problem'; problem: LinkProblem }
  | { status: 'failed'; error: unknown }
  | PromptState
  | { status: 'open'; link: OpenedLink; hasViewLimit: boolean };

/** No method rejects: every outcome is a state. */
export interface LinkVisit {
  state: StoreApi<VisitState>;
  /** Opens the link unless it needs a prompt. Also the way to try again after a failure. */
  load(): Promise<void>;
  submitPrompt(password: string | null): Promise<void>;
}

function getFailureState(error: unknown, info?: LinkInfo): VisitState {
  if (hasErrorCode(error, 'link_unavailable')) return { status: 'problem', problem: 'unavailable' };
  if (hasErrorCode(error, 'integrity_failure', 'unsupported_format'))
    return { status: 'problem', problem: 'damaged' };
  if (hasErrorCode(error, 'invalid_access_key') && !info?.hasPassword)
    return { status: 'problem', problem: 'missingKey' };
  return info ? { status: 'prompt', info, isOpening: false, error } : { status: 'failed', error };
}

export function createLinkVisit(
  platform: LinkPlatform,
  address: ShareAddress,
  storage: VisitStorage,
): LinkVisit {
  const { serverUrl, token, linkKey } = address;
  // This client has no account token: the link can name any server.
  const client = createApiClient({ platform, baseUrl: serverUrl });
  const storageKey = `${serverUrl}/s/${token}`;
  const state = createStore<VisitState>(() => ({ status: 'loading' }));

  async function openView(record: VisitRecord): Promise<VisitState> {
    const { viewId, accessKey, grant: storedGrant, hasViewLimit } = record;
    // Stored before the request, so that a retry after a lost response repeats the same view.
    storage.setItem(storageKey, JSON.stringify(record));
    try {
      const { grant, ...contents } =
        storedGrant === null
          ? await openLink({ client, path: { token }, body: { viewId, accessKey } })
          : {
              ...(await getLinkContents({ client, path: { token }, auth: storedGrant })),
              grant: storedGrant,
            };
      storage.setItem(storageKey, JSON.stringify({ ...record, grant }));
      const link = await decryptLinkContents(
        { platform, client, token, grant },
        decodeBase64(record.encryptionKey),
        contents,
      );
      return { status: 'open', link, hasViewLimit };
    } catch (error) {
      if (hasErrorCode(error, 'invalid_access_key', 'invalid_grant', 'link_unavailable', 'rate_limited'))
        storage.removeItem(storageKey);
      throw error;
    }
  }

  async function startView(key: Uint8Array, info: LinkInfo, password: string | null): Promise<VisitState> {
    const keys = await deriveShareKeys(platform.cipher, key, password);
    return openView({
      viewId: readVisitRecord(storage, storageKey)?.viewId ?? createUuid(),
      accessKey: encodeBase64(keys.accessKey),
      encryptionKey: encodeBase64(keys.encryptionKey),
      hasViewLimit: info.hasViewLimit,
      grant: null,
    });
  }

  async function resolveInitialState(): Promise<VisitState> {
    if (!linkKey) return { status: 'problem', problem: 'missingKey' };
    const record = readVisitRecord(storage, storageKey);
    try {
      if (record) return await openView(record);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_grant', 'invalid_access_key')) throw error;
    }
    const info = await getLinkInfo({ client, path: { token } });
    return info.hasPassword || info.hasViewLimit
      ? { status: 'prompt', info, isOpening: false }
      : startView(linkKey, info, null);
  }

  return {
    state,

    async load() {
      state.setState({ status: 'loading' }, true);
      state.setState(await resolveInitialState().catch((error: unknown) => getFailureState(error)), true);
    },

    async submitPrompt(password) {
      const prompt = state.getState();
      if (prompt.status !== 'prompt' || prompt.isOpening || !linkKey) return;
      const { info } = prompt;
      state.setState({ status: 'prompt', info, isOpening: true }, true);
      state.setState(
        await startView(linkKey, info, password).catch((error: unknown) => getFailureState(error, info)),
        true,
      );
    },
  };
}
