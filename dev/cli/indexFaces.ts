import { and, eq } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { countUnreadablePhotos, getScanProgress } from '@/database/faces/pendingPhotoQueries';
import { listPeople, showsPerson } from '@/database/faces/personQueries';
import { items } from '@/database/schema/items';
import type { AccountServices } from '@/services/account/accountServices';

interface IndexFacesOutput {
  total: number;
  done: number;
  skippedCount: number;
  /** The file names of each person's photos. */
  clusters: string[][];
}

export async function listPersonFileNames(database: Database, personId: string): Promise<string[]> {
  const rows = await database
    .select({ name: items.name })
    .from(items)
    .where(and(eq(items.isTile, true), showsPerson(personId)));
  return rows.map(({ name }) => name).sort();
}

export async function indexFaces({
  context,
  faceIndexer,
  faceSync,
  feed,
}: AccountServices): Promise<IndexFacesOutput> {
  const { database } = context;
  await feed.pull();
  const endAllowance = faceIndexer.allowOnBattery();
  await faceIndexer.indexAll().finally(endAllowance);
  await faceSync.syncAll();

  const { totalCount, pendingCount } = await getScanProgress(database);
  const skippedCount = await countUnreadablePhotos(database);
  const people = await listPeople(database);
  return {
    total: totalCount,
    done: totalCount - pendingCount - skippedCount,
    skippedCount,
    clusters: await Promise.all(people.map(({ id }) => listPersonFileNames(database, id))),
  };
}
