import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components';

/** Shows no total, which on iOS would take several library calls for every photo, after each change. */
export function FreeUpSpaceRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="sparkles-outline"
      title={t('freeSpace.title')}
      hasChevron
      onPress={() => navigation.navigate('FreeUpSpace')}
    />
  );
}
