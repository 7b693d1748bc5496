/** The first screen of each group is the one that its session state opens. */
export const signedOutScreens = {};
export const keySetupScreens = {};
export const keyUnlockScreens = {};

export const settingsTab = {};
export const settingsScreens = {};
