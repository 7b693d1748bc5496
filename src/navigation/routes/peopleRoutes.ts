export const peopleTab = {};
export const peopleScreens = {};
