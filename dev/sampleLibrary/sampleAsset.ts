import type { FakeAsset } from '../fakes/fakeAsset';

export const SAMPLE_LIBRARY_PATH = '/sample-library';
export const MANIFEST_FILE_NAME = 'manifest.json';

/** An entry of the manifest, which lists the newest first. */
export type SampleAsset = Pick<
  FakeAsset,
  'kind' | 'fileName' | 'createdAtMs' | 'width' | 'height' | 'content'
> &
  Partial<Pick<FakeAsset, 'durationMs' | 'posterUrl' | 'livePhotoVideo'>>;
