import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSessionState } from '@/state/session';

import {
  keySetupScreens,
  keyUnlockScreens,
  settingsScreens,
  settingsTab,
  signedOutScreens,
} from './routes/accountRoutes';
import { backupScreens, homeTab } from './routes/backupRoutes';
import { filesScreens, filesTab } from './routes/filesRoutes';
import { galleryScreens, galleryTab } from './routes/galleryRoutes';
import { peopleScreens, peopleTab } from './routes/peopleRoutes';
import { recordsScreens } from './routes/recordsRoutes';
import { sharingScreens } from './routes/sharingRoutes';
import { TabBar } from './TabBar';

function matchSessionStatus(status: ReturnType<typeof useSessionState>['status']): () => boolean {
  return function useHasStatus(): boolean {
    return useSessionState().status === status;
  };
}

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { ...homeTab, ...filesTab, ...galleryTab, ...peopleTab, ...settingsTab },
});

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: matchSessionStatus('signedOut'), screens: signedOutScreens },
    KeySetup: { if: matchSessionStatus('keySetup'), screens: keySetupScreens },
    KeyUnlock: { if: matchSessionStatus('keyUnlock'), screens: keyUnlockScreens },
    SignedIn: {
      if: matchSessionStatus('signedIn'),
      screens: {
        Tabs,
        ...backupScreens,
        ...recordsScreens,
        ...filesScreens,
        ...galleryScreens,
        ...peopleScreens,
        ...sharingScreens,
        ...settingsScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation` everywhere, with each route's params taken from its screen's props.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library merges this interface
  interface RootNavigator extends RootStackType {}
}
