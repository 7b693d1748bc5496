export interface TokenCache {
  getToken(): Promise<string>;
  /** Discards `token`, unless another caller has already replaced it. */
  invalidateToken(token: string): void;
  /** Fetches a new token even if one is cached. */
  renewToken(): Promise<string>;
}

/** Concurrent callers share one call of `fetchToken`. A failure is not cached. */
export function createTokenCache(
  fetchToken: () => Promise<string>,
  initialToken: string | null = null,
): TokenCache {
  let currentToken = initialToken;
  let pendingToken: Promise<string> | null = null;

  function renewToken(): Promise<string> {
    pendingToken ??= fetchToken()
      .then((token) => (currentToken = token))
      .finally(() => (pendingToken = null));
    return pendingToken;
  }

  return {
    getToken: async () => currentToken ?? renewToken(),
    invalidateToken(token) {
      if (currentToken === token) currentToken = null;
    },
    renewToken,
  };
}
