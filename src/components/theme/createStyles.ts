import { StyleSheet } from 'react-native';

import { colorsByScheme, type Colors } from '@/theme';

import { useTheme } from './ThemeProvider';

/** Builds one style sheet per scheme, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
