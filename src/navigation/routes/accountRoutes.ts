import { DevicesScreen } from '@/screens/devices/DevicesScreen';
import { PasscodeEntryScreen } from '@/screens/lock/PasscodeEntryScreen';
import { PasscodeScreen } from '@/screens/lock/PasscodeScreen';
import { KeySetupScreen } from '@/screens/onboarding/KeySetupScreen';
import { KeyUnlockScreen } from '@/screens/onboarding/KeyUnlockScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { SignUpScreen } from '@/screens/onboarding/SignUpScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';

/** The first screen of each group is the one that its session state opens. */
export const signedOutScreens = { Welcome: WelcomeScreen, SignUp: SignUpScreen, SignIn: SignInScreen };
export const keySetupScreens = { KeySetup: KeySetupScreen };
export const keyUnlockScreens = { KeyUnlock: KeyUnlockScreen };

export const settingsTab = {};
export const settingsScreens = {
  Devices: DevicesScreen,
  Passcode: PasscodeScreen,
  PasscodeEntry: PasscodeEntryScreen,
};
