import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { CopalMark, TextButton, useHardwareBack } from '@/components';
import { useBiometricsType, useLockState, useUnlockWithBiometrics } from '@/state/lock';

import { BIOMETRICS_ICONS } from './biometricsIcons';
import { CurrentPasscodePad } from './CurrentPasscodePad';
import { SignOutOverlay } from './SignOutOverlay';
import { LockOverlay } from './LockOverlay';
import type { IconKey } from './Keypad';

/** Returns the keypad's biometrics key, and shows the system's prompt once without being asked. */
function useBiometricsKey(): IconKey | undefined {
  const { t } = useTranslation();
  const availableType = useBiometricsType();
  const type = useLockState('isBiometricsEnabled') ? availableType : null;
  const isAppActive = useLockState('isAppActive');
  const { mutate: unlock } = useUnlockWithBiometrics();
  const promptMessage = t('lock.biometricsPrompt');
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (type === null || !isAppActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    unlock(promptMessage);
  }, [isAppActive, promptMessage, type, unlock]);

  if (type === null) return undefined;
  return {
    icon: BIOMETRICS_ICONS[type],
    label: t(`lock.biometrics.${type}`),
    onPress: () => unlock(promptMessage),
  };
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const biometricsKey = useBiometricsKey();

  useEffect(() => Keyboard.dismiss(), []);
  // Back must not reach the navigator below the overlay.
  useHardwareBack(true, () => (isSignOutVisible ? setIsSignOutVisible(false) : BackHandler.exitApp()));

  if (isSignOutVisible)
    return <SignOutOverlay title={t('lock.forgot.title')} onClose={() => setIsSignOutVisible(false)} />;
  return (
    <LockOverlay isTinted>
      <View style={styles.header}>
        <CopalMark size={56} />
      </View>
      <CurrentPasscodePad title={t('lock.enter')} extraKey={biometricsKey} />
      <View style={styles.footer}>
        <TextButton label={t('lock.forgot.action')} onPress={() => setIsSignOutVisible(true)} />
      </View>
    </LockOverlay>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  footer: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
