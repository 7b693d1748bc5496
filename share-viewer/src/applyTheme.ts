import { kebabCase, mapValues } from 'es-toolkit';

import { colorsByScheme, radii } from '@/theme';

function setVariables(prefix: string, values: Record<string, string>): void {
  for (const [name, value] of Object.entries(values)) {
    document.documentElement.style.setProperty(`--${prefix}-${kebabCase(name)}`, value);
  }
}

/** Exposes the app's tokens as CSS variables, such as `--color-text-primary`, and follows the system's scheme. */
export function applyTheme(): void {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const applyColors = (): void => setVariables('color', colorsByScheme[darkQuery.matches ? 'dark' : 'light']);
  darkQuery.addEventListener('change', applyColors);
  applyColors();
  setVariables(
    'radius',
    mapValues(radii, (radius) => `${radius}px`),
  );
}
