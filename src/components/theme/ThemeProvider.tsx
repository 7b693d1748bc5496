import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { colorsByScheme, type Colors, type ColorScheme } from '@/theme';

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Nest it to fix the scheme of one subtree. Sheets render at the root, and keep the app's scheme. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}
