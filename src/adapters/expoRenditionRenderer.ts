import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit';
import type { SharedRef } from 'expo';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { Platform } from 'react-native';

import {
  PREVIEW_LONG_SIDE_PX,
  type RenditionRenderer,
  type Renditions,
  type RenditionSource,
} from '@/platform/renditionRenderer';
import {
  getPreviewSize,
  getThumbnailSize,
  type ImageSize,
  RENDITION_JPEG_QUALITY,
} from '@/platform/renditionSizes';

const VIDEO_LOAD_TIMEOUT_MS = 15_000;

/** A photo is decoded at full size, so only one is held at a time. */
const decodeMutex = new Mutex();

async function renderImage(
  source: string | InstanceType<SharedRef<'image'>>,
  size?: ImageSize,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: RENDITION_JPEG_QUALITY });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error('the video cannot be decoded', { cause: error }));
    });
  });
}

async function extractFirstFrame({ fileUri, localId }: RenditionSource): Promise<VideoThumbnail> {
  // Android does not decode percent-escapes in a file path.
  const uri = Platform.OS === 'android' ? (localId ?? fileUri) : fileUri;
  const player = createVideoPlayer(null);
  try {
    // iOS returns no frame until the item is attached, which can be after `replaceAsync` resolves.
    await withTimeout(
      () => Promise.all([waitUntilReady(player), player.replaceAsync(uri)]),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    const maxSize = { maxWidth: PREVIEW_LONG_SIDE_PX, maxHeight: PREVIEW_LONG_SIDE_PX };
    const [frame] = await player.generateThumbnailsAsync([0], maxSize);
    if (!frame) throw new Error('the video has no frame at time=0');
    return frame;
  } finally {
    player.release();
  }
}

async function render(source: RenditionSource): Promise<Renditions> {
  const original =
    source.kind === 'video' ? await extractFirstFrame(source) : await renderImage(source.fileUri);
  const images = [original];
  try {
    const preview = await renderImage(original, getPreviewSize(original));
    images.push(preview);
    const thumbnail = await renderImage(preview, getThumbnailSize(preview));
    images.push(thumbnail);
    return { preview: await encodeJpeg(preview), thumbnail: await encodeJpeg(thumbnail) };
  } finally {
    for (const image of images) image.release();
  }
}

export const expoRenditionRenderer: RenditionRenderer = {
  render: (source) => decodeMutex.runExclusive(() => render(source)),
};
