export const galleryTab = {};
export const galleryScreens = {};
