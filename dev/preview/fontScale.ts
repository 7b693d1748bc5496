import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web always reports 1. This listener precedes the app's, which receive the same object.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Changes what `useWindowDimensions` reports. The size of the text stays the same. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  visualViewport?.dispatchEvent(new Event('resize'));
}
