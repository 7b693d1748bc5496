import { DevicesScreen } from '@/screens/devices/DevicesScreen';
import { PasscodeEntryScreen } from '@/screens/lock/PasscodeEntryScreen';
import { PasscodeScreen } from '@/screens/lock/PasscodeScreen';
import { KeySetupScreen } from '@/screens/onboarding/KeySetupScreen';
import { KeyUnlockScreen } from '@/screens/onboarding/KeyUnlockScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { SignUpScreen } from '@/screens/onboarding/SignUpScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { AccountScreen } from '@/screens/settings/AccountScreen';
import { ChangePassphraseScreen } from '@/screens/settings/ChangePassphraseScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StorageScreen } from '@/screens/settings/StorageScreen';

/** The first screen of each group is the one that its session state opens. */
export const signedOutScreens = { Welcome: WelcomeScreen, SignUp: SignUpScreen, SignIn: SignInScreen };
export const keySetupScreens = { KeySetup: KeySetupScreen };
export const keyUnlockScreens = { KeyUnlock: KeyUnlockScreen };

export const settingsTab = { Settings: SettingsScreen };
export const settingsScreens = {
  Account: AccountScreen,
  ChangePassphrase: ChangePassphraseScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  Licenses: LicensesScreen,
  Passcode: PasscodeScreen,
  PasscodeEntry: PasscodeEntryScreen,
  Storage: StorageScreen,
};
