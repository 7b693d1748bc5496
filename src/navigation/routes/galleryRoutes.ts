import { GalleryScreen } from '@/screens/gallery/GalleryScreen';
import { ViewerScreen } from '@/screens/viewer/ViewerScreen';

export const galleryTab = { Gallery: GalleryScreen };

export const galleryScreens = {
  // The viewer animates itself over the grid, which stays visible behind it.
  Viewer: {
    screen: ViewerScreen,
    options: {
      presentation: 'containedTransparentModal',
      animation: 'none',
      gestureEnabled: false,
      contentStyle: { backgroundColor: 'transparent' },
    },
  },
} as const;
