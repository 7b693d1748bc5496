import path from 'node:path';

import sharp from 'sharp';

import type { NamedFile } from '../fakes/fakeSystemUi';

/** Small enough that the detector needs no tiles. */
const PORTRAIT_WIDTH_PX = 480;

/** Reads drawn faces. A name is an identity from `a` to `d` and a photo from 0 to 4, as in `b3`. */
export function readPortraits(names: string[]): Promise<NamedFile[]> {
  return Promise.all(
    names.map(async (name) => ({
      name: `${name}.jpg`,
      bytes: await sharp(path.join(__dirname, 'portraits', `${name}.jpg`))
        .resize(PORTRAIT_WIDTH_PX)
        .toBuffer(),
    })),
  );
}

export function listPortraitNames(identities: string[]): string[] {
  return identities.flatMap((identity) => [0, 1, 2, 3, 4].map((index) => `${identity}${index}`));
}
