import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Group, Row, ScrollScreen } from '@/components';

import { AccountCard } from './AccountCard';
import { SignOutRow } from './SignOutRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<BackHeader title={t('settings.account.title')} />}>
      <AccountCard />
      <Group footer={t('settings.account.footer')}>
        <Row
          icon="lock-closed-outline"
          title={t('settings.password.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="key-outline"
          title={t('settings.passphrase.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassphrase')}
        />
      </Group>
      <Group>
        <SignOutRow />
        <Row
          icon="trash-outline"
          title={t('settings.deleteAccount.action')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
    </ScrollScreen>
  );
}
