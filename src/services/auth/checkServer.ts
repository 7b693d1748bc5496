import { createApiClient } from '@/lib/api/apiClient';
import { getHealth } from '@/lib/api/generated';
import { normalizeServerUrl } from '@/lib/api/serverUrl';
import { AppError, hasErrorCode } from '@/lib/errors/appError';
import type { Platform } from '@/platform/platform';

/** Returns the base URL for the address that the user typed, once a Copal server has answered there. */
export async function checkServer(platform: Platform, addressText: string): Promise<string> {
  const baseUrl = normalizeServerUrl(addressText);
  try {
    await getHealth({ client: createApiClient({ platform, baseUrl }) });
  } catch (error) {
    if (!hasErrorCode(error, 'unexpected_response', 'not_found', 'response_truncated')) throw error;
    throw new AppError('not_copal_server', 'GET /health did not identify a Copal server', { cause: error });
  }
  return baseUrl;
}
