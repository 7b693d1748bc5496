import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Group, Row, ScrollScreen, showErrorToast, SwitchRow } from '@/components';
import { useBiometricsType, useLockState, useSetBiometricsEnabled } from '@/state/lock';

import { BIOMETRICS_ICONS } from './biometricsIcons';

export function PasscodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useLockState('isEnabled');
  const isBiometricsEnabled = useLockState('isBiometricsEnabled');
  const biometricsType = useBiometricsType();
  const setBiometricsEnabled = useSetBiometricsEnabled();

  return (
    <ScrollScreen header={<BackHeader title={t('lock.settings.title')} />}>
      <Group footer={t('lock.settings.footer')}>
        <SwitchRow
          icon="lock-closed-outline"
          title={t('lock.settings.switch')}
          isOn={isEnabled}
          onChange={(isOn) => navigation.navigate('PasscodeEntry', { mode: isOn ? 'create' : 'remove' })}
        />
        {isEnabled && biometricsType !== null && (
          <SwitchRow
            icon={BIOMETRICS_ICONS[biometricsType]}
            title={t(`lock.biometrics.${biometricsType}`)}
            isOn={isBiometricsEnabled}
            onChange={(isOn) => setBiometricsEnabled.mutate(isOn, { onError: showErrorToast })}
          />
        )}
        {isEnabled && (
          <Row
            icon="keypad-outline"
            title={t('lock.settings.change')}
            hasChevron
            onPress={() => navigation.navigate('PasscodeEntry', { mode: 'change' })}
          />
        )}
      </Group>
    </ScrollScreen>
  );
}
