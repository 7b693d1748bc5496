import { ClusterIndex } from './clusterIndex';
import { EMBEDDING_LENGTH } from './embedding';
import { EMPTY_CLUSTER_RECORD, type ClusterRecord } from './faceRecords';

/** Returns a unit vector at cosine `distance` from `createVector(0)`, turned towards `axis`. */
function createVector(distance: number, axis = 1): Float32Array {
  const vector = new Float32Array(EMBEDDING_LENGTH);
  vector[0] = 1 - distance;
  vector[axis] = Math.sqrt(1 - (1 - distance) ** 2);
  return vector;
}

function createIndex(records: Record<string, Partial<ClusterRecord>> = {}): ClusterIndex {
  const entries = Object.entries(records).map(
    ([id, record]) => [id, { ...EMPTY_CLUSTER_RECORD, ...record }] as const,
  );
  return new ClusterIndex(new Map(entries), () => Promise.resolve());
}

function createEdit<Value>(value: Value): { value: Value; editedAtMs: number } {
  return { value, editedAtMs: 1 };
}

describe('assignFaces', () => {
  test.each([
    [0.39, true],
    [0.41, false],
  ])('a face at distance %s joins the cluster: %s', async (distance, isJoined) => {
    const index = createIndex();
    index.addFace('a', 'photo1', createVector(0));

    const [clusterId] = await index.assignFaces('photo2', [createVector(distance)]);

    expect(clusterId === 'a').toBe(isJoined);
  });

  test('two faces in one photo at distance 0.3 are two people', async () => {
    const index = createIndex();

    const [first, second] = await index.assignFaces('photo', [createVector(0), createVector(0.3)]);

    expect(first).not.toBe(second);
    expect(await index.mergeNearest(first!)).toBeNull();
  });

  test('of two faces in one photo, the nearer one joins the person', async () => {
    const index = createIndex();
    index.addFace('a', 'photo1', createVector(0));

    const clusterIds = await index.assignFaces('photo2', [createVector(0.3), createVector(0.1)]);

    expect(clusterIds.indexOf('a')).toBe(1);
  });

  test('a face near one member but far from the centroid does not join', async () => {
    const index = createIndex();
    for (const photo of ['1', '2', '3', '4']) index.addFace('a', photo, createVector(0));
    index.addFace('a', '5', createVector(0.3));

    expect(await index.assignFaces('6', [createVector(0.7)])).not.toEqual(['a']);
  });

  test('a rejected photo does not join the cluster', async () => {
    const index = createIndex({ a: { rejectedHashes: ['photo2'] } });
    index.addFace('a', 'photo1', createVector(0));

    expect(await index.assignFaces('photo2', [createVector(0)])).not.toEqual(['a']);
  });

  test('clusters that the user merged keep a centroid each', async () => {
    const index = createIndex({ adult: { manualMerges: { child: createEdit(true) } } });
    for (const photo of ['1', '2', '3', '4']) index.addFace('adult', photo, createVector(0));
    index.addFace('child', '5', createVector(1));

    expect(await index.assignFaces('6', [createVector(1)])).toEqual(['child']);
  });
});

describe('mergeNearest', () => {
  function mergeNearbyClusters(records: Parameters<typeof createIndex>[0]): Promise<string | null> {
    const index = createIndex(records);
    index.addFace('a', 'photo1', createVector(0));
    index.addFace('b', 'photo2', createVector(0.1));
    return index.mergeNearest('a');
  }

  test('joins clusters whose centroids have come together', async () => {
    expect(await mergeNearbyClusters({ a: { label: createEdit('Mira') } })).toBe('b');
  });

  test.each([
    ['have different names', { a: { label: createEdit('Mira') }, b: { label: createEdit('Ada') } }],
    ['were merged and then separated', { b: { manualMerges: { a: createEdit(false) } } }],
    ['hold a photo that the other rejects', { a: { rejectedHashes: ['photo2'] } }],
    ['are named and hidden', { a: { label: createEdit('Mira') }, b: { isHidden: createEdit(true) } }],
  ])('leaves clusters that %s', async (_, records) => {
    expect(await mergeNearbyClusters(records)).toBeNull();
  });

  test('leaves large clusters whose centroids are near only because both are diffuse', async () => {
    const index = createIndex();
    for (let axis = 1; axis <= 20; axis += 1)
      index.addFace(axis <= 10 ? 'a' : 'b', `${axis}`, createVector(0.35, axis));

    expect(await index.mergeNearest('a')).toBeNull();
  });
});
