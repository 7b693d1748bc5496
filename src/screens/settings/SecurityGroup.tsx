import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Row } from '@/components';
import { formatCount } from '@/lib/format';
import { useDevices } from '@/state/devices';
import { useLockState } from '@/state/lock';
import { useShareLinks, useShareLinksRequest } from '@/state/shareLinks';

import { useRefetchOnFocus } from './useRefetchOnFocus';

export function SecurityGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPasscodeEnabled = useLockState('isEnabled');
  const deviceCount = useDevices().data?.filter((device) => device.status === 'active').length ?? 0;
  const linkCount = useShareLinks().data?.length ?? 0;
  useRefetchOnFocus(useShareLinksRequest());

  return (
    <Group title={t('settings.sections.security')}>
      <Row
        icon="keypad-outline"
        title={t('lock.settings.title')}
        value={t(isPasscodeEnabled ? 'settings.on' : 'settings.off')}
        hasChevron
        onPress={() => navigation.navigate('Passcode')}
      />
      <Row
        icon="phone-portrait-outline"
        title={t('devices.title')}
        value={deviceCount > 0 ? formatCount(deviceCount) : undefined}
        hasChevron
        onPress={() => navigation.navigate('Devices')}
      />
      <Row
        icon="link-outline"
        title={t('sharing.myLinks.title')}
        value={linkCount > 0 ? t('settings.rows.activeLinks', { count: linkCount }) : undefined}
        hasChevron
        onPress={() => navigation.navigate('MyLinks')}
      />
      <Row
        icon="key-outline"
        title={t('settings.passphrase.title')}
        hasChevron
        onPress={() => navigation.navigate('ChangePassphrase')}
      />
    </Group>
  );
}
