import type sharp from 'sharp';

import type { ImageSize } from '@/platform/renditionSizes';

import { drawPortrait, PORTRAIT_DEFINITIONS } from './drawPortrait';
import { SAMPLE_PEOPLE } from './samplePeople';

type Image = ReturnType<typeof sharp>;

const SHIRT_COLORS = ['#2F8F83', '#F2EEE6', '#D9622B', '#39457F', '#E0A92B'];
/** By a photo's index, the indexes of the people in it. */
// prettier-ignore
const PEOPLE_BY_PHOTO = new Map([
  [2, [0]], [5, [1]], [8, [0, 1]], [11, [2]], [14, [3]], [19, [4]], [22, [0]], [25, [5]], [28, [2, 4]],
  [31, [1]], [36, [0, 3]], [40, [2]], [43, [0]], [47, [4]], [50, [1, 5]], [55, [3]],
]);

/** Draws the photo's invented people, if it has any, and blurs the scene behind them. */
export function addPortraits(image: Image, photoIndex: number, { width, height }: ImageSize): Image {
  const personIndexes = PEOPLE_BY_PHOTO.get(photoIndex);
  if (!personIndexes) return image;
  const scale = Math.min(height / 440, width / (personIndexes.length * 320));
  const portraits = personIndexes.map((personIndex, position) => {
    const variant = photoIndex + position;
    const x = width / 2 + (position - (personIndexes.length - 1) / 2) * 270 * scale;
    const transform = `translate(${x} ${height * 0.42}) scale(${scale}) rotate(${((variant % 5) - 2) * 2.5})`;
    const shirtColor = SHIRT_COLORS[variant % SHIRT_COLORS.length]!;
    return `<g transform="${transform}">${drawPortrait(SAMPLE_PEOPLE[personIndex]!, shirtColor, 3 + (variant % 3))}</g>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${PORTRAIT_DEFINITIONS}${portraits.join('')}</svg>`;
  return image.blur(5).composite([{ input: Buffer.from(svg) }]);
}
