export const filesTab = {};
export const filesScreens = {};
