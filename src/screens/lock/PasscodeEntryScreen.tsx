import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader, ScrollScreen, showToast } from '@/components';
import { useRemovePasscode, useSetPasscode } from '@/state/lock';

import { CurrentPasscodePad } from './CurrentPasscodePad';
import { PasscodePad } from './PasscodePad';

const RESULT_MESSAGE_KEYS = {
  create: 'lock.settings.hasBeenSet',
  change: 'lock.settings.hasBeenChanged',
  remove: 'lock.settings.hasBeenRemoved',
} as const;

function NewPasscodePad({ onStored }: { onStored: () => void }): ReactElement {
  const { t } = useTranslation();
  const setPasscode = useSetPasscode();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function handleComplete(passcode: string): Promise<boolean> {
    if (passcode === firstEntry) {
      await setPasscode.mutateAsync(passcode);
      onStored();
      return true;
    }
    const isFirstEntry = firstEntry === null;
    setFirstEntry(isFirstEntry ? passcode : null);
    setHasMismatch(!isFirstEntry);
    return isFirstEntry;
  }

  return (
    <PasscodePad
      title={t(firstEntry === null ? 'lock.choose' : 'lock.repeat')}
      errorMessage={hasMismatch ? t('lock.mismatch') : null}
      onComplete={handleComplete}
    />
  );
}

export function PasscodeEntryScreen({
  route,
}: StaticScreenProps<{ mode: keyof typeof RESULT_MESSAGE_KEYS }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mode } = route.params;
  const removePasscode = useRemovePasscode();
  const [isAuthorized, setIsAuthorized] = useState(mode === 'create');

  function finishEntry(): void {
    showToast(t(RESULT_MESSAGE_KEYS[mode]));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function handleAccepted(): Promise<void> {
    if (mode === 'change') return setIsAuthorized(true);
    await removePasscode.mutateAsync();
    finishEntry();
  }

  return (
    <ScrollScreen header={<BackHeader title={t('lock.settings.title')} />}>
      <View style={styles.content}>
        {isAuthorized ? (
          <NewPasscodePad onStored={finishEntry} />
        ) : (
          <CurrentPasscodePad title={t('lock.enterCurrent')} onAccepted={handleAccepted} />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
