import { and, countDistinct, desc, eq, isNotNull, max, sql, type SQL } from 'drizzle-orm';

import type { Face } from '@/lib/faces/faceRecords';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { clusterPeople, faces } from '../schema/faces';
import { items, type Item } from '../schema/items';
import { selectPersonClusterIds } from './clusterQueries';

export interface Person {
  /** One of the person's clusters. After a merge, each of them still finds the person. */
  id: string;
  label: string | null;
  isHidden: boolean;
  photoCount: number;
  /** The person's largest face. */
  cover: Pick<Item, 'blobId' | 'contentHash' | 'wrappedKey' | 'hasThumbnail' | 'hasPreview'> &
    Pick<Face, 'box'>;
}

const PERSON_ID = sql<string>`coalesce(${clusterPeople.personId}, ${faces.clusterId})`;

function isFaceOfPerson(personId: string): SQL {
  return sql`${faces.clusterId} in (${selectPersonClusterIds(personId)})`;
}

/** A condition on `items`. */
export function showsPerson(personId: string): SQL {
  return sql`${items.contentHash} in (select contentHash from ${faces} where ${isFaceOfPerson(personId)})`;
}

function listPeopleWhere(executor: QueryExecutor, condition: SQL): Promise<Person[]> {
  // Found in the order of the hashes, which is faster than a lookup for each face in the order of the clusters.
  const hashesWithoutTile = sql`select contentHash from faces where ${condition} and not exists (
    select 1 from items indexed by items_content where items.contentHash = faces.contentHash and isTile)`;
  // The grouping reads only indexes. Table rows are read for the covers alone.
  const people = executor
    .select({
      photoCount: countDistinct(faces.contentHash).as('photoCount'),
      // With one `max`, SQLite takes the other columns from the row that has the maximum.
      coverArea: max(faces.area).as('coverArea'),
      coverRowId: sql`faces.rowid`.as('coverRowId'),
    })
    .from(faces)
    .leftJoin(clusterPeople, eq(clusterPeople.clusterId, faces.clusterId))
    .where(
      and(condition, isNotNull(faces.clusterId), sql`${faces.contentHash} not in (${hashesWithoutTile})`),
    )
    .groupBy(PERSON_ID)
    .as('people');
  const { blobId, contentHash, wrappedKey, hasThumbnail, hasPreview } = items;
  return executor
    .select({
      id: PERSON_ID,
      label: clusterPeople.label,
      isHidden: sql`coalesce(${clusterPeople.isHidden}, 0)`.mapWith(Boolean),
      photoCount: people.photoCount,
      cover: { blobId, contentHash, wrappedKey, hasThumbnail, hasPreview, box: faces.box },
    })
    .from(people)
    .crossJoin(faces)
    .crossJoin(items)
    .leftJoin(clusterPeople, eq(clusterPeople.clusterId, faces.clusterId))
    .where(
      and(
        eq(sql`faces.rowid`, people.coverRowId),
        eq(items.contentHash, faces.contentHash),
        eq(items.isTile, true),
      ),
    )
    .orderBy(sql`${clusterPeople.label} is null`, desc(people.photoCount), PERSON_ID);
}

/** Returns the people in at least one live photo: the named ones first, then by photo count. */
export function listPeople(executor: QueryExecutor): Promise<Person[]> {
  return listPeopleWhere(executor, sql`true`);
}

export async function findPerson(executor: QueryExecutor, personId: string): Promise<Person | null> {
  const [person] = await listPeopleWhere(executor, isFaceOfPerson(personId));
  return person ?? null;
}

/** Returns the person's faces in the given items. */
export async function listPersonFaces(
  executor: QueryExecutor,
  personId: string,
  itemIds: string[],
): Promise<{ clusterId: string; contentHash: string }[]> {
  return executor
    .select({ clusterId: sql<string>`${faces.clusterId}`, contentHash: faces.contentHash })
    .from(faces)
    .innerJoin(items, eq(items.contentHash, faces.contentHash))
    .where(and(isFaceOfPerson(personId), isInList(items.id, itemIds)));
}
