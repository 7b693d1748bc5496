import { encodeUtf8 } from '@/lib/bytes/encoding';
import { isConflictName } from '@/lib/files/conflictNames';
import { isLive, type SyncNode } from '@/lib/sync/syncNode';
import { getConflict, resolveConflict } from '@/services/files/conflicts';
import {
  createFolder,
  deleteNodes,
  getSubtrees,
  moveNodes,
  renameNode,
  undeleteNodes,
} from '@/services/files/treeOperations';
import { addFile, saveFile } from '@/services/files/writeFiles';
import { createBytesSource } from '@/services/transfer/contentSource';
import { purgeTrash } from '@/services/trash/purgeTrash';

import type { EditLedger } from './editLedger';
import type { SeededRandom } from './seededRandom';
import type { SimulatedDevice } from './simulatedDevice';

// Few names, some equal but for case or Unicode form, so that devices often pick the same one.
const FILE_NAMES = ['a.txt', 'A.TXT', 'b.txt', 'caf\u00e9.txt', 'cafe\u0301.txt', 'docs'];
const FOLDER_NAMES = ['docs', 'Docs', 'x', 'y'];
const SHARED_TEXT = 'text that several devices write';

interface ActionInput {
  device: SimulatedDevice;
  random: SeededRandom;
  ledger: EditLedger;
  /** The device's tree, deleted nodes included. No time passes during an action, so it stays current. */
  nodes: SyncNode[];
  /** No other action gets the same one. */
  uniqueText: string;
}

/** Resolves to a description for the trace. */
export type Action = (input: ActionInput) => Promise<string>;

function pickFolderId({ nodes, random }: ActionInput): string | null {
  const folderIds = nodes.filter((node) => isLive(node) && node.kind === 'folder').map(({ id }) => id);
  return random.pick([null, ...folderIds]) ?? null;
}

function pickDeletedNode({ nodes, random }: ActionInput): SyncNode | undefined {
  return random.pick(nodes.filter(({ local }) => local.deletion && local.deletion.deletedAtMs > 0));
}

async function getSubtreeHashes({ device }: ActionInput, root: SyncNode): Promise<string[]> {
  const nodes = await getSubtrees(device.device.context.database, [root]);
  return nodes.flatMap(({ local }) => local.content?.sha256 ?? []);
}

function describeNode({ id, local }: SyncNode): string {
  return `${local.name} [${id.slice(0, 4)}]`;
}

const addNewFile: Action = async (input) => {
  const { device, random, ledger } = input;
  const text = random.isBelow(0.1) ? SHARED_TEXT : input.uniqueText;
  const source = createBytesSource(encodeUtf8(text));
  const file = { parentId: pickFolderId(input), name: random.pick(FILE_NAMES)!, source };
  const { id, name } = await addFile(device.device.context, file, 'keepBoth');
  // Equal contents merge, so the shared text has no single owner whose actions decide its fate.
  if (text !== SHARED_TEXT) ledger.recordSave(text);
  return `adds ${name} [${id.slice(0, 4)}] with "${text}"`;
};

const openEditor: Action = async ({ device, nodes, random }) => {
  const file = random.pick(nodes.filter((node) => isLive(node) && node.kind === 'file'));
  if (!file?.local.content) return 'has no file to open';
  device.openedVersion = { id: file.id, ...file.local, sha256: file.local.content.sha256 };
  return `opens ${describeNode(file)}`;
};

const editFile: Action = async (input) => {
  const { device, ledger, uniqueText } = input;
  if (!device.openedVersion) await openEditor(input);
  const version = device.openedVersion;
  if (!version) return 'has no file to edit';
  device.openedVersion = null;
  ledger.recordDiscard(version.sha256);
  const { id } = await saveFile(device.device.context, version, encodeUtf8(uniqueText));
  ledger.recordSave(uniqueText);
  return `saves "${uniqueText}"  to ${version.name} [${id.slice(0, 4)}]`;
};

const addFolder: Action = async (input) => {
  const name = input.random.pick(FOLDER_NAMES)!;
  const id = await createFolder(input.device.device.context, pickFolderId(input), name);
  return `creates folder ${name} [${id.slice(0, 4)}]`;
};

const renameEntry: Action = async ({ device, nodes, random }) => {
  const node = random.pick(nodes.filter(isLive));
  if (!node) return 'has nothing to rename';
  const name = random.pick(node.kind === 'file' ? FILE_NAMES : FOLDER_NAMES)!;
  await renameNode(device.device.context, node.id, name);
  return `renames ${describeNode(node)} to ${name}`;
};

const moveEntry: Action = async (input) => {
  const node = input.random.pick(input.nodes.filter(isLive));
  if (!node) return 'has nothing to move';
  const parentId = pickFolderId(input);
  await moveNodes(input.device.device.context, [node.id], parentId);
  return `moves ${describeNode(node)} to [${parentId?.slice(0, 4)}]`;
};

const deleteEntry: Action = async (input) => {
  const { device, nodes, random, ledger } = input;
  const node = random.pick(nodes.filter(isLive));
  if (!node) return 'has nothing to delete';
  for (const sha256 of await getSubtreeHashes(input, node)) ledger.recordDelete(sha256, device.name);
  await deleteNodes(device.device.context, [node.id]);
  return `deletes ${describeNode(node)}`;
};

const undeleteEntry: Action = async (input) => {
  const { device, ledger } = input;
  const node = pickDeletedNode(input);
  if (!node) return 'has nothing to undelete';
  const hashes = await getSubtreeHashes(input, node);
  await undeleteNodes(device.device.context, [node.id]);
  for (const sha256 of hashes) ledger.recordUndelete(sha256, device.name);
  return `undeletes ${describeNode(node)}`;
};

/** The request goes on during the following steps. */
const purgeEntry: Action = async (input) => {
  const { device } = input.device;
  const node = pickDeletedNode(input);
  if (!node) return 'has nothing to delete for good';
  for (const sha256 of await getSubtreeHashes(input, node)) input.ledger.recordDiscard(sha256);
  input.device.runInBackground(
    purgeTrash(device.context, device.services.fileSync, [node.id], device.login.password),
  );
  return `deletes ${describeNode(node)} for good`;
};

const chooseConflictVersion: Action = async (input) => {
  const { device, nodes, random, ledger } = input;
  const { context } = device.device;
  const copy = random.pick(
    nodes.filter((node) => isLive(node) && isConflictName(node.local.name, node.kind)),
  );
  if (!copy) return 'has no conflict to resolve';
  const choice = random.pick(['original', 'copy', 'both'] as const)!;
  const { original } = await getConflict(context.database, copy.id);
  const discardedEntry = { original: copy, copy: original, both: null }[choice];
  for (const sha256 of discardedEntry ? await getSubtreeHashes(input, discardedEntry) : [])
    ledger.recordDelete(sha256, device.name);
  await resolveConflict(context, copy.id, choice);
  return `keeps ${choice} of ${describeNode(copy)}`;
};

/** Each action with its relative frequency. */
export const USER_ACTIONS: [Action, number][] = [
  [addNewFile, 4],
  [openEditor, 1],
  [editFile, 8],
  [addFolder, 2],
  [renameEntry, 3],
  [moveEntry, 4],
  [deleteEntry, 3],
  [undeleteEntry, 2],
  [purgeEntry, 1],
  [chooseConflictVersion, 1],
];
