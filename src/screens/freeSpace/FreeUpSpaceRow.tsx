import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components';
import { formatBytes } from '@/lib/format';
import { useFreeSpaceCandidates } from '@/state/freeSpace';

import { DEFAULT_MIN_AGE_DAYS } from './minAge';

export function FreeUpSpaceRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totalBytes = useFreeSpaceCandidates(DEFAULT_MIN_AGE_DAYS).data?.totalBytes;
  return (
    <Row
      icon="sparkles-outline"
      title={t('freeSpace.title')}
      value={totalBytes ? formatBytes(totalBytes) : undefined}
      hasChevron
      onPress={() => navigation.navigate('FreeUpSpace')}
    />
  );
}
