import { pull, sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import {
  addVector,
  decodeEmbedding,
  EMBEDDING_LENGTH,
  FACE_MODEL_VERSION,
  getDotProduct,
  normalizeVector,
} from './embedding';
import { EMPTY_CLUSTER_RECORD, type ClusterRecord } from './faceRecords';
import {
  acceptsPhoto,
  addConstraints,
  canMergePeople,
  createPersonConstraints,
  type PersonConstraints,
} from './personConstraints';
import { listSeparatedIds, resolvePeople } from './resolvePeople';

const MAX_COSINE_DISTANCE = 0.4;
const COMPARISONS_PER_STEP = 64;

interface Centroid {
  /** The cluster that a joining face is stored in. */
  clusterId: string;
  sum: Float32Array;
  /** Of unit length. Null until the cluster has a face or a recorded centroid. */
  direction: Float32Array | null;
  /** Shared by the centroids that the user merged. */
  person: PersonConstraints;
}

interface Match {
  centroid: Centroid | null;
  distance: number;
}

/** Every cluster's centroid, in memory. A search calls `yieldIfDue` between its steps. */
export class ClusterIndex {
  private readonly centroids: Centroid[] = [];
  private readonly centroidsByClusterId = new Map<string, Centroid>();

  constructor(
    records: ReadonlyMap<string, ClusterRecord>,
    private readonly yieldIfDue: () => Promise<void>,
  ) {
    const people = new Map<string, PersonConstraints>();
    for (const { clusterId, centroidId, personId, label, isHidden } of resolvePeople(records)) {
      const person = people.get(personId) ?? createPersonConstraints(label, isHidden);
      people.set(personId, person);
      const centroid = this.centroidsByClusterId.get(centroidId) ?? this.createCentroid(centroidId, person);
      this.centroidsByClusterId.set(clusterId, centroid);

      const record = records.get(clusterId) ?? EMPTY_CLUSTER_RECORD;
      person.clusterIds.add(clusterId);
      for (const id of listSeparatedIds(record)) person.separatedIds.add(id);
      for (const hash of record.rejectedHashes) person.rejectedHashes.add(hash);
      const recorded = record.centroid?.value;
      if (recorded?.modelVersion === FACE_MODEL_VERSION)
        centroid.direction = decodeEmbedding(recorded.embedding);
    }
  }

  /** Adds a face whose cluster is known. `embedding` is null if it comes from another model version. */
  addFace(clusterId: string, contentHash: string, embedding: Float32Array | null): void {
    const centroid = this.centroidsByClusterId.get(clusterId) ?? this.createCentroid(clusterId);
    centroid.person.photoHashes.add(contentHash);
    if (embedding) addToCentroid(centroid, embedding);
  }

  /** Adds the faces of one photo to the nearest clusters, or to new ones, and returns each face's cluster id. */
  async assignFaces(contentHash: string, embeddings: Float32Array[]): Promise<string[]> {
    const isAllowed = ({ person }: Centroid): boolean => acceptsPhoto(person, contentHash);
    const matches = [];
    for (const [faceIndex, embedding] of embeddings.entries()) {
      matches.push({ faceIndex, embedding, ...(await this.findNearest(embedding, isAllowed)) });
    }

    const clusterIds: string[] = [];
    // Of two faces that resemble one person, the nearer one joins.
    for (const { faceIndex, embedding, centroid } of sortBy(matches, ['distance'])) {
      const isTaken = centroid !== null && !isAllowed(centroid);
      const nearest = isTaken ? (await this.findNearest(embedding, isAllowed)).centroid : centroid;
      const clusterId = nearest?.clusterId ?? createUuid();
      this.addFace(clusterId, contentHash, embedding);
      clusterIds[faceIndex] = clusterId;
    }
    return clusterIds;
  }

  /** Joins the nearest cluster that may be the same person, and returns its id, or null if there is none. */
  async mergeNearest(clusterId: string): Promise<string | null> {
    const target = this.centroidsByClusterId.get(clusterId);
    if (!target?.direction) return null;
    const { person } = target;
    const isAllowed = (other: Centroid): boolean =>
      other.person !== person && canMergePeople(person, other.person);
    const { centroid: source } = await this.findNearest(target.direction, isAllowed);
    if (!source) return null;

    const sourcePerson = source.person;
    addConstraints(person, sourcePerson);
    if (source.sum.some(Boolean)) addToCentroid(target, source.sum);
    pull(this.centroids, [source]);
    for (const id of sourcePerson.clusterIds) {
      const centroid = this.centroidsByClusterId.get(id)!;
      centroid.person = person;
      if (centroid === source) this.centroidsByClusterId.set(id, target);
    }
    return source.clusterId;
  }

  private createCentroid(clusterId: string, person = createPersonConstraints(null, false)): Centroid {
    const centroid = { clusterId, sum: new Float32Array(EMBEDDING_LENGTH), direction: null, person };
    person.clusterIds.add(clusterId);
    this.centroids.push(centroid);
    this.centroidsByClusterId.set(clusterId, centroid);
    return centroid;
  }

  private async findNearest(
    direction: Float32Array,
    isAllowed: (centroid: Centroid) => boolean,
  ): Promise<Match> {
    let nearest: Match = { centroid: null, distance: MAX_COSINE_DISTANCE };
    for (let start = 0; start < this.centroids.length; start += COMPARISONS_PER_STEP) {
      await this.yieldIfDue();
      for (const centroid of this.centroids.slice(start, start + COMPARISONS_PER_STEP)) {
        const distance = centroid.direction ? 1 - getDotProduct(direction, centroid.direction) : Infinity;
        if (distance < nearest.distance && isAllowed(centroid)) nearest = { centroid, distance };
      }
    }
    return nearest;
  }
}

function addToCentroid(centroid: Centroid, vector: Float32Array): void {
  addVector(centroid.sum, vector);
  centroid.direction = normalizeVector(centroid.sum);
}
