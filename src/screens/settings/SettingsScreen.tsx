import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, LargeTitleHeader, Row, ScrollScreen, Touchable } from '@/components';
import { FreeUpSpaceRow } from '@/screens/freeSpace/FreeUpSpaceRow';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';
import { useDevicesRequest } from '@/state/devices';
import { useAppVersion } from '@/state/settings';
import { useStorageUsageRequest } from '@/state/storage';

import { AccountCard } from './AccountCard';
import { BackupGroup } from './BackupGroup';
import { DeviceGroup } from './DeviceGroup';
import { RecentlyDeletedRow } from './RecentlyDeletedRow';
import { SecurityGroup } from './SecurityGroup';
import { SignOutRow } from './SignOutRow';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appVersion = useAppVersion();
  const usageRequest = useStorageUsageRequest();
  const devicesRequest = useDevicesRequest();
  useRefetchOnFocus(usageRequest);
  useRefetchOnFocus(devicesRequest);

  return (
    <ScrollScreen
      header={
        <>
          <LargeTitleHeader title={t('settings.title')} />
          <OfflineBanner />
        </>
      }
      onRefresh={() =>
        Promise.all([usageRequest, devicesRequest].map((request) => request.refetch({ throwOnError: true })))
      }
    >
      <Touchable
        accessibilityHint={t('settings.account.title')}
        onPress={() => navigation.navigate('Account')}
      >
        <AccountCard hasChevron />
      </Touchable>
      <BackupGroup />
      <SecurityGroup />
      <Group title={t('settings.sections.space')}>
        <Row
          icon="pie-chart-outline"
          title={t('settings.storage.title')}
          hasChevron
          onPress={() => navigation.navigate('Storage')}
        />
        <FreeUpSpaceRow />
        <RecentlyDeletedRow />
      </Group>
      <DeviceGroup />
      <Group title={t('settings.sections.about')}>
        <Row icon="information-circle-outline" title={t('settings.rows.version')} value={appVersion} />
        <Row
          icon="document-text-outline"
          title={t('settings.licenses.title')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </Group>
      <Group>
        <SignOutRow />
      </Group>
    </ScrollScreen>
  );
}
