import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, subDays, subMinutes } from 'date-fns';
import sharp from 'sharp';

import type { FakeContent } from '../fakes/fakeAsset';
import { addPortraits } from './addPortraits';
import { MANIFEST_FILE_NAME, SAMPLE_LIBRARY_PATH, type SampleAsset } from './sampleAsset';

const OUTPUT_DIRECTORY = path.join(__dirname, '../public', SAMPLE_LIBRARY_PATH);
const NEWEST_FILE_NUMBER = 4_871;
const SCENES = [
  'sunset',
  'dogs',
  'mountains',
  'fig',
  'stream',
  'brushes',
  'autumn-hills',
  'dandelion',
  'room',
];
/** For each day with photos, its age in days and its photo count. */
const DAYS = [
  [0, 5],
  [1, 4],
  [4, 7],
  [12, 3],
  [27, 8],
  [41, 6],
  [66, 9],
  [93, 5],
  [128, 7],
  [171, 6],
] as const;
/** By the index of the photo that precedes the video. */
const VIDEOS = new Map([
  [3, { scene: 'stream', durationMs: 6_000 }],
  [13, { scene: 'dogs', durationMs: 5_000 }],
  [33, { scene: 'sunset', durationMs: 8_000 }],
]);
const LIVE_PHOTO = { index: 16, scene: 'dandelion' };

/** Returns a value in [0, 1) that is spread evenly over consecutive indexes. */
function getFraction(index: number, step: number): number {
  return (index * step) % 1;
}

async function writeContent(fileName: string, bytes: Buffer): Promise<FakeContent & { url: string }> {
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), bytes);
  return { url: `${SAMPLE_LIBRARY_PATH}/${fileName}`, sizeBytes: bytes.length };
}

async function copyVideo(scene: string): Promise<FakeContent> {
  return writeContent(`${scene}.mp4`, await readFile(path.join(__dirname, 'videos', `${scene}.mp4`)));
}

function openScene(scene: string): ReturnType<typeof sharp> {
  return sharp(path.join(__dirname, 'photos', `${scene}.jpg`));
}

/** The first use of a scene shows most of it. Later ones are other crops, in other light. */
async function createPhoto(index: number, takenAt: Date): Promise<SampleAsset> {
  const variant = Math.floor(index / SCENES.length);
  const scene =
    index === LIVE_PHOTO.index ? LIVE_PHOTO.scene : SCENES[(index * (variant % 2 ? 4 : 1)) % SCENES.length];
  const image = openScene(scene ?? LIVE_PHOTO.scene);
  const source = await image.metadata();
  const height = Math.round(source.height * (variant === 0 ? 1 : 0.55 + 0.4 * getFraction(index, 0.618)));
  const width = Math.min(Math.round(height * (index % 4 === 3 ? 3 / 4 : 4 / 3)), source.width);
  const left = Math.round((source.width - width) * (variant === 0 ? 0.5 : getFraction(index, 0.755)));
  const top = Math.round((source.height - height) * getFraction(index, 0.57));
  const crop = image.extract({ left, top, width, height });
  const bytes = await addPortraits(crop, index, { width, height })
    .modulate({ brightness: 1 + (variant % 3) * 0.07, saturation: 1.1 - (variant % 4) * 0.1 })
    .withExif({
      IFD2: {
        DateTimeOriginal: format(takenAt, 'yyyy:MM:dd HH:mm:ss'),
        OffsetTimeOriginal: format(takenAt, 'xxx'),
      },
    })
    .jpeg({ quality: 76 })
    .toBuffer();
  const fileName = `IMG_${NEWEST_FILE_NUMBER - index * 2}.JPG`;
  const content = await writeContent(fileName, bytes);
  const livePhotoVideo = index === LIVE_PHOTO.index ? await copyVideo(LIVE_PHOTO.scene) : null;
  return { kind: 'photo', fileName, createdAtMs: takenAt.getTime(), width, height, content, livePhotoVideo };
}

async function createVideos(index: number, takenAt: Date): Promise<SampleAsset[]> {
  const video = VIDEOS.get(index);
  if (!video) return [];
  const size = { width: 640, height: 360 };
  const poster = await writeContent(
    `${video.scene}.jpg`,
    await openScene(video.scene).resize(size).toBuffer(),
  );
  const asset: SampleAsset = {
    ...size,
    kind: 'video',
    fileName: `IMG_${NEWEST_FILE_NUMBER - index * 2 - 1}.MP4`,
    createdAtMs: subMinutes(takenAt, 2).getTime(),
    durationMs: video.durationMs,
    content: await copyVideo(video.scene),
    posterUrl: poster.url,
  };
  return [asset];
}

/** Does nothing when the library exists, because devices in the browser refer to its files. */
export async function generateSampleLibrary(): Promise<void> {
  const manifestPath = path.join(OUTPUT_DIRECTORY, MANIFEST_FILE_NAME);
  if (existsSync(manifestPath)) return;
  console.log('Drawing the sample library. This happens once.');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const dates = DAYS.flatMap(([ageDays, photoCount]) =>
    Array.from({ length: photoCount }, (_, index) =>
      subMinutes(subDays(new Date(), ageDays), 9 + index * 23),
    ),
  );
  const assets = await Promise.all(
    dates.map(async (date, index) => [await createPhoto(index, date), ...(await createVideos(index, date))]),
  );
  await writeFile(manifestPath, JSON.stringify(assets.flat()));
}
