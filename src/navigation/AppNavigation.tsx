import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { OverlayHost, ToastHost, useTheme } from '@/components';
import { SharedLinkHost } from '@/screens/sharing/received/SharedLinkHost';
import { useSessionState } from '@/state/session';

import { RootStack } from './RootStack';

const RootNavigator = RootStack.getComponent();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [scheme, colors],
  );
}

export function AppNavigation(): ReactElement {
  const isSignedIn = useSessionState().status === 'signedIn';
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <SharedLinkHost>
        {/* The key unmounts open sheets in the same render in which the account's services go away. */}
        <OverlayHost key={String(isSignedIn)}>
          <RootNavigator />
        </OverlayHost>
      </SharedLinkHost>
      <ToastHost />
    </NavigationContainer>
  );
}
