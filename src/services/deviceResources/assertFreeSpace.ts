import { AppError } from '@/lib/errors/appError';
import type { Platform } from '@/platform/platform';

export async function assertFreeSpace({ fileSystem }: Platform, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes - (await fileSystem.getFreeBytes());
  if (missingBytes <= 0) return;
  throw new AppError('device_storage_full', `requiredBytes=${requiredBytes} exceeds the free space`, {
    missingBytes,
  });
}
