import { EMPTY_CLUSTER_RECORD, mergeClusterRecords, type ClusterRecord } from './faceRecords';
import { resolvePeople } from './resolvePeople';

function createRecord(fields: Partial<ClusterRecord>): ClusterRecord {
  return { ...EMPTY_CLUSTER_RECORD, ...fields };
}

function getPersonIds(records: Record<string, Partial<ClusterRecord>>): Record<string, string> {
  const people = resolvePeople(
    new Map(Object.entries(records).map(([id, fields]) => [id, createRecord(fields)])),
  );
  return Object.fromEntries(people.map(({ clusterId, personId }) => [clusterId, personId]));
}

const MIRA = { value: 'Mira', editedAtMs: 1 };
const ADA = { value: 'Ada', editedAtMs: 2 };
const MERGED = { value: true, editedAtMs: 3 };

test('two devices that merge in opposite directions get one person', () => {
  expect(getPersonIds({ a: { manualMerges: { b: MERGED } }, b: { manualMerges: { a: MERGED } } })).toEqual({
    a: 'a',
    b: 'a',
  });
});

test('an automatic merge gives way to different names from another device', () => {
  expect(getPersonIds({ a: { label: MIRA, similarIds: ['b'] }, b: { label: ADA } })).toEqual({
    a: 'a',
    b: 'b',
  });
});

test('an automatic merge gives way to an undone merge, also through a third cluster', () => {
  const separated = { value: false, editedAtMs: 1 };

  const personIds = getPersonIds({ a: { manualMerges: { b: separated } }, c: { similarIds: ['a', 'b'] } });

  expect(personIds.b ?? 'b').not.toBe(personIds.a);
});

test('the user can merge people with different names', () => {
  expect(getPersonIds({ a: { label: MIRA, manualMerges: { b: MERGED } }, b: { label: ADA } })).toEqual({
    a: 'a',
    b: 'a',
  });
});

test('records merge to the same result in either order', () => {
  const first = createRecord({ label: MIRA, rejectedHashes: ['2'], manualMerges: { b: MERGED } });
  const second = createRecord({ label: { ...ADA, editedAtMs: 1 }, rejectedHashes: ['1'], similarIds: ['c'] });

  expect(mergeClusterRecords(first, second)).toEqual(mergeClusterRecords(second, first));
});
