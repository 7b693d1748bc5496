import { pull, sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import {
  addCentroids,
  EMPTY_CENTROID,
  getMatchDistance,
  MAX_MEAN_DISTANCE_TO_JOIN,
  MAX_MEAN_DISTANCE_TO_MERGE,
  toCentroid,
  type Centroid,
} from './centroid';
import { decodeEmbedding, FACE_MODEL_VERSION } from './embedding';
import { EMPTY_CLUSTER_RECORD, type ClusterRecord } from './faceRecords';
import {
  acceptsPhoto,
  addConstraints,
  canMergePeople,
  createPersonConstraints,
  type PersonConstraints,
} from './personConstraints';
import { listSeparatedIds, resolvePeople } from './resolvePeople';

const COMPARISONS_PER_STEP = 64;

/** A cluster, together with those that the merge pass joined to it. */
interface Entry {
  /** The cluster that a joining face is stored in. */
  clusterId: string;
  centroid: Centroid;
  /** Used while `centroid` has no face. */
  recordedCentroid: Centroid;
  /** Shared by the entries that the user merged. */
  person: PersonConstraints;
}

interface Match {
  entry: Entry | null;
  distance: number;
}

function getCentroid({ centroid, recordedCentroid }: Entry): Centroid {
  return centroid.faceCount > 0 ? centroid : recordedCentroid;
}

/** Every cluster's centroid, in memory. A search calls `yieldIfDue` between its steps. */
export class ClusterIndex {
  private readonly entries: Entry[] = [];
  private readonly entriesByClusterId = new Map<string, Entry>();

  constructor(
    records: ReadonlyMap<string, ClusterRecord>,
    private readonly yieldIfDue: () => Promise<void>,
  ) {
    const people = new Map<string, PersonConstraints>();
    for (const { clusterId, centroidId, personId, label, isHidden } of resolvePeople(records)) {
      const person = people.get(personId) ?? createPersonConstraints(label, isHidden);
      people.set(personId, person);
      const entry = this.entriesByClusterId.get(centroidId) ?? this.createEntry(centroidId, person);
      this.entriesByClusterId.set(clusterId, entry);

      const record = records.get(clusterId) ?? EMPTY_CLUSTER_RECORD;
      person.clusterIds.add(clusterId);
      for (const id of listSeparatedIds(record)) person.separatedIds.add(id);
      for (const hash of record.rejectedHashes) person.rejectedHashes.add(hash);
      if (record.centroid?.value.modelVersion === FACE_MODEL_VERSION) {
        entry.recordedCentroid = toCentroid(decodeEmbedding(record.centroid.value.embedding));
      }
    }
  }

  /** Adds a face whose cluster is known. `embedding` is null if it comes from another model version. */
  addFace(clusterId: string, contentHash: string, embedding: Float32Array | null): void {
    const entry = this.entriesByClusterId.get(clusterId) ?? this.createEntry(clusterId);
    entry.person.photoHashes.add(contentHash);
    if (embedding) entry.centroid = addCentroids(entry.centroid, toCentroid(embedding));
  }

  /** Adds the faces of one photo to the nearest clusters, or to new ones, and returns each face's cluster id. */
  async assignFaces(contentHash: string, embeddings: Float32Array[]): Promise<string[]> {
    const isAllowed = ({ person }: Entry): boolean => acceptsPhoto(person, contentHash);
    const findMatch = (embedding: Float32Array): Promise<Match> =>
      this.findNearest(toCentroid(embedding), MAX_MEAN_DISTANCE_TO_JOIN, isAllowed);
    const matches = [];
    for (const [faceIndex, embedding] of embeddings.entries()) {
      matches.push({ faceIndex, embedding, ...(await findMatch(embedding)) });
    }

    const clusterIds: string[] = [];
    // Of two faces that resemble one person, the nearer one joins.
    for (const { faceIndex, embedding, entry } of sortBy(matches, ['distance'])) {
      const isTaken = entry !== null && !isAllowed(entry);
      const nearest = isTaken ? (await findMatch(embedding)).entry : entry;
      const clusterId = nearest?.clusterId ?? createUuid();
      this.addFace(clusterId, contentHash, embedding);
      clusterIds[faceIndex] = clusterId;
    }
    return clusterIds;
  }

  /** Joins the nearest cluster that may be the same person, and returns its id, or null if there is none. */
  async mergeNearest(clusterId: string): Promise<string | null> {
    const target = this.entriesByClusterId.get(clusterId);
    if (!target) return null;
    const { person } = target;
    const isAllowed = (other: Entry): boolean =>
      other.person !== person && canMergePeople(person, other.person);
    const { entry: source } = await this.findNearest(
      getCentroid(target),
      MAX_MEAN_DISTANCE_TO_MERGE,
      isAllowed,
    );
    if (!source) return null;

    addConstraints(person, source.person);
    target.centroid = addCentroids(target.centroid, source.centroid);
    pull(this.entries, [source]);
    for (const id of source.person.clusterIds) {
      const entry = this.entriesByClusterId.get(id)!;
      entry.person = person;
      if (entry === source) this.entriesByClusterId.set(id, target);
    }
    return source.clusterId;
  }

  private createEntry(clusterId: string, person = createPersonConstraints(null, false)): Entry {
    const entry = { clusterId, centroid: EMPTY_CENTROID, recordedCentroid: EMPTY_CENTROID, person };
    person.clusterIds.add(clusterId);
    this.entries.push(entry);
    this.entriesByClusterId.set(clusterId, entry);
    return entry;
  }

  private async findNearest(
    centroid: Centroid,
    maxMeanDistance: number,
    isAllowed: (entry: Entry) => boolean,
  ): Promise<Match> {
    let nearest: Match = { entry: null, distance: Infinity };
    for (let start = 0; start < this.entries.length; start += COMPARISONS_PER_STEP) {
      await this.yieldIfDue();
      for (const entry of this.entries.slice(start, start + COMPARISONS_PER_STEP)) {
        const distance = getMatchDistance(centroid, getCentroid(entry), maxMeanDistance);
        if (distance < nearest.distance && isAllowed(entry)) nearest = { entry, distance };
      }
    }
    return nearest;
  }
}
