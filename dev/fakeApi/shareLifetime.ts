import type { Server, ShareRow } from './state';

export function isShareExhausted(share: ShareRow): boolean {
  return share.maxViews !== null && share.grants.size >= share.maxViews;
}

export function hasShareEnded(server: Server, share: ShareRow): boolean {
  return (
    share.isRevoked || (share.expiresAt !== null && Date.parse(share.expiresAt) <= server.clock.getTimeMs())
  );
}

/** An exhausted link stays live while one of its grants is valid. */
export function isShareLive(server: Server, share: ShareRow): boolean {
  const hasValidGrant = [...share.grants.values()].some(
    (grant) => grant.expiresAtMs > server.clock.getTimeMs(),
  );
  return !hasShareEnded(server, share) && (!isShareExhausted(share) || hasValidGrant);
}
