import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components';

export function RecentlyDeletedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="trash-outline"
      title={t('trash.title')}
      hasChevron
      onPress={() => navigation.navigate('Trash', { category: 'media' })}
    />
  );
}
