import { colorsByScheme, type ColorName } from './theme';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted', 'sheet', 'accentSurface'];
const TEXT_COLORS: ColorName[] = ['textPrimary', 'textSecondary', 'accentText', 'success', 'danger'];
const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface): [ColorName, ColorName] => [text, surface])),
  ['success', 'successSurface'],
  ['danger', 'dangerSurface'],
  ['textOnAccent', 'accent'],
  ['textInverse', 'danger'],
  ['textInverse', 'accentText'],
  ['textInverse', 'textPrimary'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'] as const)(
  'every %s text color has a contrast of 4.5 on its surfaces',
  (scheme) => {
    const colors = colorsByScheme[scheme];

    const failingPairs = COLOR_PAIRS.filter(
      ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
