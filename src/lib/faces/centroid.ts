import { addVector, EMBEDDING_LENGTH, getDotProduct } from './embedding';

const MAX_COSINE_DISTANCE = 0.4;
// The centroids of diffuse clusters drift towards an average face, and so towards each other.
// These bound the mean distance between the faces themselves, which does not drift.
export const MAX_MEAN_DISTANCE_TO_JOIN = 0.44;
export const MAX_MEAN_DISTANCE_TO_MERGE = 0.4;

/** The sum of some embeddings. */
export interface Centroid {
  sum: Float32Array;
  sumLength: number;
  faceCount: number;
}

export const EMPTY_CENTROID: Centroid = {
  sum: new Float32Array(EMBEDDING_LENGTH),
  sumLength: 0,
  faceCount: 0,
};

/** `embedding` has unit length. */
export function toCentroid(embedding: Float32Array): Centroid {
  return { sum: embedding, sumLength: 1, faceCount: 1 };
}

export function addCentroids(first: Centroid, second: Centroid): Centroid {
  const sum = first.sum.slice();
  addVector(sum, second.sum);
  return {
    sum,
    sumLength: Math.sqrt(getDotProduct(sum, sum)),
    faceCount: first.faceCount + second.faceCount,
  };
}

/** Returns the cosine distance, or Infinity if the two are too far apart to be one person. */
export function getMatchDistance(first: Centroid, second: Centroid, maxMeanDistance: number): number {
  if (first.faceCount === 0 || second.faceCount === 0) return Infinity;
  const product = getDotProduct(first.sum, second.sum);
  const distance = 1 - product / (first.sumLength * second.sumLength);
  const meanDistance = 1 - product / (first.faceCount * second.faceCount);
  return distance < MAX_COSINE_DISTANCE && meanDistance < maxMeanDistance ? distance : Infinity;
}
