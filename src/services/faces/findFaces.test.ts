import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { FakeClock } from '@dev/fakes/fakeClock';
import { lazyFaceModels } from '@dev/node/lazyFaceModels';
import { sharpImageDecoder } from '@dev/node/sharpImageDecoder';
import { readPortraits } from '@dev/testing/portraits';

import { findFaces } from './findFaces';

async function countFaces(jpeg: Uint8Array): Promise<number> {
  const platform = { clock: new FakeClock(), faceModels: lazyFaceModels };
  return (await findFaces(platform, await sharpImageDecoder.decode(jpeg))).length;
}

test('finds each small face of a group photo once', async () => {
  const portraits = await readPortraits(['a1', 'b1', 'c1', 'd1']);
  const layers = portraits.map(({ bytes }, index) => ({
    input: Buffer.from(bytes),
    left: index * 320,
    top: (index % 2) * 600,
  }));
  const canvas = sharp({ create: { width: 1_440, height: 1_080, channels: 3, background: 'gray' } });

  expect(await countFaces(await canvas.composite(layers).jpeg().toBuffer())).toBe(4);
});

test('finds a face that fills the photo', async () => {
  const [portrait] = await readPortraits(['a0']);
  const closeUp = sharp(portrait!.bytes)
    .extract({ left: 175, top: 105, width: 130, height: 135 })
    .resize(1_000);

  expect(await countFaces(await closeUp.toBuffer())).toBe(1);
});

test('finds no face in a photo of dogs', async () => {
  expect(
    await countFaces(await readFile(path.join(__dirname, '../../../dev/sampleLibrary/photos/dogs.jpg'))),
  ).toBe(0);
});
