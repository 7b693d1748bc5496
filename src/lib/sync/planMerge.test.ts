import { planMerge } from './planMerge';
import type { FileContent, NodeState, SyncNode } from './syncNode';

const DELETION = { id: 'deletion', deletedAtMs: 1 };

function createContent(text: string): FileContent {
  return { sha256: text, sizeBytes: 1, modifiedAtMs: 0, modifiedBy: 'Phone', editId: `edit ${text}` };
}

const BASE = { version: 1, parentId: null, name: 'f.txt', content: createContent('base'), deletion: null };

/** Returns the local states that result from `localChanges` and `remoteChanges` to one synced file. */
function mergeChanges(
  localChanges: Partial<NodeState>,
  remoteChanges: Partial<NodeState>,
  sent: SyncNode['sent'] = null,
) {
  const node: SyncNode = { id: 'id', kind: 'file', local: { ...BASE, ...localChanges }, base: BASE, sent };
  const state = { ...BASE, version: 2, ...remoteChanges };
  const remote = { id: 'id', kind: node.kind, state, editIds: [state.content!.editId] };
  return planMerge(node, remote, () => 'copy').map(({ id, local }) => ({ id, ...local }));
}

test('takes each field from the side that changed it', () => {
  const content = createContent('local');

  expect(mergeChanges({ content }, { parentId: 'folder' })).toMatchObject([{ content, parentId: 'folder' }]);
});

test('takes the remote name when both sides renamed', () => {
  expect(mergeChanges({ name: 'local.txt' }, { name: 'remote.txt' })).toMatchObject([{ name: 'remote.txt' }]);
});

test('moves a conflicting local edit into a new sibling', () => {
  const [local, remote] = [createContent('local'), createContent('remote')];

  expect(mergeChanges({ content: local }, { content: remote })).toMatchObject([
    { id: 'id', name: 'f.txt', content: remote },
    { id: 'copy', name: 'f.txt', content: local },
  ]);
});

test('applies a remote delete to an unchanged file', () => {
  expect(mergeChanges({}, { deletion: DELETION })).toMatchObject([{ deletion: DELETION }]);
});

test('drops a local delete when the remote side changed the file', () => {
  expect(mergeChanges({ deletion: DELETION }, { name: 'g.txt' })).toMatchObject([{ deletion: null }]);
});

test("keeps a local delete when the remote change is this device's own", () => {
  const sent = { ...BASE, version: 2, name: 'g.txt' };

  expect(mergeChanges({ name: 'g.txt', deletion: DELETION }, sent, sent)).toMatchObject([
    { deletion: DELETION },
  ]);
});

test('keeps a sent edit that never arrived', () => {
  const sent = { ...BASE, version: 2, content: createContent('local') };

  expect(mergeChanges(sent, { content: createContent('remote') }, sent)).toHaveLength(2);
});
