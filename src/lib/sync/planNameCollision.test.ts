import { planNameCollision } from './planNameCollision';
import { createLocalNode, type SyncNode } from './syncNode';

const ENVIRONMENT = { usedNameKeys: new Set(['f']), deviceName: 'Phone', nowMs: 0 };

function createSyncedNode(id: string, sha256: string | null, modifiedAtMs = 0): SyncNode {
  const content = sha256 === null ? null : { sha256, sizeBytes: 1, modifiedAtMs, modifiedBy: id, editId: id };
  const node = createLocalNode(id, { parentId: null, name: 'f', content, deletion: null });
  return { ...node, base: { ...node.local, version: 1 } };
}

function getUpdatedIds(...nodes: SyncNode[]): string[] {
  return planNameCollision(nodes, ENVIRONMENT).updatedNodes.map(({ id }) => id);
}

test('renames the older file', () => {
  expect(getUpdatedIds(createSyncedNode('a', 'x', 2), createSyncedNode('b', 'y', 1))).toEqual(['b']);
});

test('renames the lower id when the times are equal', () => {
  expect(getUpdatedIds(createSyncedNode('b', 'x'), createSyncedNode('a', 'y'))).toEqual(['a']);
});

test('renames a file rather than a folder', () => {
  expect(getUpdatedIds(createSyncedNode('a', null), createSyncedNode('b', 'x', 1))).toEqual(['b']);
});

test('deletes the lower id of two equal files, whichever is newer', () => {
  const plan = planNameCollision([createSyncedNode('a', 'x', 2), createSyncedNode('b', 'x', 1)], ENVIRONMENT);

  expect(plan.updatedNodes).toMatchObject([{ id: 'a', local: { name: 'f', deletion: { id: 'a' } } }]);
});

test('absorbs an equal file that was never uploaded', () => {
  const nodes = [createSyncedNode('a', 'x'), { ...createSyncedNode('b', 'x'), base: null }];

  expect(planNameCollision(nodes, ENVIRONMENT)).toEqual({
    updatedNodes: [],
    absorbedNodes: [{ id: 'b', survivorId: 'a' }],
  });
});
