import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button, Chip, ScrollScreen, Text, TextButton } from '@/components';
import { formatServerUrl } from '@/lib/api/serverUrl';
import { useSessionState } from '@/state/session';
import { useSetting } from '@/state/settings';
import { spacing } from '@/theme';

import { ServerSheet } from './ServerSheet';
import { SignOutReasonNotice } from './signInNotices';
import { WelcomeIllustration } from './WelcomeIllustration';

/** The height of everything except the illustration, at the default text size. */
const CONTROLS_HEIGHT = 450;
const MIN_ILLUSTRATION_HEIGHT = 110;

type FormRoute = 'SignUp' | 'SignIn';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useSafeAreaFrame();
  const serverUrl = useSetting('serverUrl');
  const session = useSessionState();
  const [serverPrompt, setServerPrompt] = useState<{ nextRoute?: FormRoute } | null>(null);
  const reason = session.status === 'signedOut' ? session.reason : null;

  useEffect(() => {
    if (reason === 'sessionExpired' || reason === 'deviceRevoked') navigation.navigate('SignIn');
  }, [navigation, reason]);

  function openForm(route: FormRoute): void {
    if (serverUrl === null) setServerPrompt({ nextRoute: route });
    else navigation.navigate(route);
  }

  return (
    <ScrollScreen>
      <View style={styles.introduction}>
        <WelcomeIllustration
          maxWidth={width - 2 * spacing.lg}
          maxHeight={Math.max(height - CONTROLS_HEIGHT, MIN_ILLUSTRATION_HEIGHT)}
        />
        <View style={styles.titles}>
          <Text variant="largeTitle" role="heading" isCentered>
            {t('common.appName')}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('onboarding.welcome.tagline')}
          </Text>
        </View>
        <View style={styles.chips}>
          <Chip icon="lock-closed" label={t('onboarding.welcome.encrypted')} />
          <Chip icon="flash" label={t('onboarding.welcome.restore')} />
        </View>
      </View>
      {reason === 'accountDeleted' && <SignOutReasonNotice />}
      <View style={styles.actions}>
        <Button label={t('onboarding.signUp.submit')} onPress={() => openForm('SignUp')} />
        <Button
          label={t('onboarding.signIn.submit')}
          variant="secondary"
          onPress={() => openForm('SignIn')}
        />
        <View style={styles.server}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.address}>
            {serverUrl === null
              ? t('onboarding.server.none')
              : t('onboarding.server.current', { address: formatServerUrl(serverUrl) })}
          </Text>
          <TextButton
            label={t(serverUrl === null ? 'onboarding.server.choose' : 'onboarding.server.change')}
            accessibilityLabel={t('onboarding.server.changeLabel')}
            onPress={() => setServerPrompt({})}
          />
        </View>
      </View>
      <ServerSheet
        isVisible={serverPrompt !== null}
        onClose={() => setServerPrompt(null)}
        title={t('onboarding.server.title')}
        message={t('onboarding.server.message')}
        onSaved={() => serverPrompt?.nextRoute && navigation.navigate(serverPrompt.nextRoute)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
  },
  titles: { maxWidth: 340, gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  actions: { gap: spacing.sm },
  server: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  address: { flexShrink: 1 },
});
