import { sample } from 'es-toolkit';

import type { MediaAsset } from '@/platform/mediaLibrary';

import { openContent } from '../fakes/fakeAsset';
import { readAllBytes } from '../fakes/byteSource';
import type { FakePhone } from '../fakes/fakePhone';
import { MANIFEST_FILE_NAME, SAMPLE_LIBRARY_PATH, type SampleAsset } from '../sampleLibrary/sampleAsset';
import { addSampleContacts } from '../sampleLibrary/sampleContacts';
import { addSampleEvents } from '../sampleLibrary/sampleEvents';
import { encodeJpeg } from './canvasRenditionRenderer';
import type { PreviewOptions } from './previewOptions';

async function fetchSampleAssets(): Promise<SampleAsset[]> {
  const response = await fetch(`${SAMPLE_LIBRARY_PATH}/${MANIFEST_FILE_NAME}`);
  return (await response.json()) as SampleAsset[];
}

function isStillPhoto(asset: SampleAsset): boolean {
  return asset.kind === 'photo' && !asset.livePhotoVideo;
}

export async function addSampleData(phone: FakePhone, library: PreviewOptions['library']): Promise<void> {
  if (library === 'empty') return;
  const sampleAssets = await fetchSampleAssets();
  const assets = library === 'sample' ? sampleAssets : sampleAssets.filter(isStillPhoto).slice(0, library);
  for (const [index, asset] of assets.entries()) {
    phone.mediaLibrary.addAsset({ ...asset, modifiedAtMs: asset.createdAtMs, isSelected: index < 3 });
  }
  if (library !== 'sample') return;
  addSampleContacts(phone.contacts);
  addSampleEvents(phone.calendars, Date.now(), phone.deviceInfo.timeZone);
}

/** Adds a random crop of a sample photo, so that its bytes are new. */
export async function takePhoto(phone: FakePhone): Promise<MediaAsset> {
  const { content } = sample((await fetchSampleAssets()).filter(isStillPhoto));
  const image = await createImageBitmap(new Blob([readAllBytes(await openContent(content))]));
  const [left = 0, top = 0] = [image.width, image.height].map((side) =>
    Math.round((side * Math.random()) / 5),
  );
  const crop = await createImageBitmap(image, left, top, image.width - left, image.height - top);
  const fileName = `IMG_${5_000 + phone.mediaLibrary.assets.size}.JPG`;
  const { width, height } = crop;
  return phone.mediaLibrary.addAsset({ fileName, width, height, content: await encodeJpeg(crop, crop) });
}
