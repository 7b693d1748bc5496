export const sharingScreens = {};
