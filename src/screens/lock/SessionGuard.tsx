import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CopalMark } from '@/components';
import { useHideSplashScreen, useLockState } from '@/state/lock';
import { useSessionState } from '@/state/session';

import { LockOverlay } from './LockOverlay';
import { LockScreen } from './LockScreen';
import { UnavailableScreen } from './UnavailableScreen';

function Cover(): ReactElement {
  const { t } = useTranslation();
  return (
    <LockOverlay>
      <View accessible role="img" aria-label={t('common.appName')} testID="cover" style={styles.mark}>
        <CopalMark size={120} />
      </View>
    </LockOverlay>
  );
}

/** Sits above all navigation. While locked, `children` stay mounted, but cannot be seen, touched or read out. */
export function SessionGuard({ children }: { children: ReactNode }): ReactElement {
  const session = useSessionState();
  const isLocked = useLockState('isLocked');
  const isPasscodeEnabled = useLockState('isEnabled');
  const isAppActive = useLockState('isAppActive');
  const isContentHidden = isLocked || (isPasscodeEnabled && !isAppActive);
  useHideSplashScreen(session.status !== 'loading');

  if (session.status === 'loading') return <Cover />;
  if (session.status === 'unavailable') return <UnavailableScreen errorCode={session.errorCode} />;
  return (
    <>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.content, isContentHidden && styles.hidden]}
      >
        {children}
      </View>
      {isContentHidden && (isLocked ? <LockScreen /> : <Cover />)}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  mark: { alignSelf: 'center' },
});
