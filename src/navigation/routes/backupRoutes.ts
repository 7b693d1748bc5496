export const homeTab = {};
export const backupScreens = {};
