import { groupBy, uniq } from 'es-toolkit';

import { getNameKey, splitName } from '@/lib/files/fileNames';

interface AssetTraits {
  name: string;
  dateMs: number | null;
  sizeBytes: number | null;
}

/** Without the extension, which an edit can change, and without the " (1)" that a name clash adds. */
function getStemKey(name: string): string {
  return `name:${getNameKey(splitName(name, 'file').stem).replace(/ ?\(\d+\)$/, '')}`;
}

function getDateKey(dateMs: number | null): string {
  return `date:${Math.floor((dateMs ?? NaN) / 1_000)}`;
}

/**
 * Returns a search for the assets that could hold the same bytes as a stored item, so that a restore
 * hashes a few assets and not the whole library. The size decides where the phone reports it.
 */
export function createCandidateSearch<Asset extends AssetTraits>(
  assets: Asset[],
): (item: AssetTraits) => Asset[] {
  const unmeasuredAssets = assets.filter((asset) => asset.sizeBytes === null);
  const bySize = groupBy(assets, (asset) => `size:${asset.sizeBytes}`);
  const byStem = groupBy(unmeasuredAssets, (asset) => getStemKey(asset.name));
  const byDate = groupBy(unmeasuredAssets, (asset) => getDateKey(asset.dateMs));
  return (item) =>
    uniq([
      ...(bySize[`size:${item.sizeBytes}`] ?? []),
      ...(byStem[getStemKey(item.name)] ?? []),
      ...(item.dateMs === null ? [] : (byDate[getDateKey(item.dateMs)] ?? [])),
    ]);
}
