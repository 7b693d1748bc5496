import type { IconName } from '@/components';
import type { BiometricsType } from '@/platform/biometrics';

export const BIOMETRICS_ICONS: Record<BiometricsType, IconName> = {
  face: 'scan-outline',
  fingerprint: 'finger-print-outline',
};
