import { sortBy } from 'es-toolkit';

import { countPendingNodes, getAllNodes } from '@/database/files/syncNodes';
import { decodeUtf8, encodeUtf8 } from '@/lib/bytes/encoding';
import { getFolderChain, indexById } from '@/lib/sync/folderTree';
import { isLive, type SyncNode } from '@/lib/sync/syncNode';
import { openFile, type ReadOptions } from '@/services/files/readFiles';
import { createFolder, deleteNodes, moveNodes, renameNode } from '@/services/files/treeOperations';
import { addFile } from '@/services/files/writeFiles';
import { createBytesSource } from '@/services/transfer/contentSource';

import { createTestDevice } from './createTestDevice';
import type { TestDevice, TestDeviceOptions } from './testDevice';

/** A device's Files tab, addressed by path. Folder paths end with a slash. */
export class FileDriver {
  constructor(readonly device: TestDevice) {}

  get readOptions(): ReadOptions {
    return { signal: this.device.context.signal, store: this.device.services.fileSync.state };
  }

  /** Creates or replaces the file, and creates its folders. */
  async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const nameIndex = path.lastIndexOf('/') + 1;
    const parentId = await this.ensureFolder(path.slice(0, nameIndex));
    const source = createBytesSource(typeof content === 'string' ? encodeUtf8(content) : content);
    await addFile(this.device.context, { parentId, name: path.slice(nameIndex), source }, 'replace');
  }

  async ensureFolder(path: string): Promise<string | null> {
    if (path === '') return null;
    const nameIndex = path.lastIndexOf('/', path.length - 2) + 1;
    const existing = (await this.getNodesByPath()).get(path);
    if (existing) return existing.id;
    const parentId = await this.ensureFolder(path.slice(0, nameIndex));
    return createFolder(this.device.context, parentId, path.slice(nameIndex, -1));
  }

  async rename(path: string, name: string): Promise<void> {
    await renameNode(this.device.context, await this.getId(path), name);
  }

  async move(path: string, folderPath: string): Promise<void> {
    await moveNodes(this.device.context, [await this.getId(path)], await this.ensureFolder(folderPath));
  }

  /** Returns the id of the deleted node. */
  async delete(path: string): Promise<string> {
    const id = await this.getId(path);
    await deleteNodes(this.device.context, [id]);
    return id;
  }

  sync(): Promise<void> {
    return this.device.waitFor(this.device.services.fileSync.syncAll());
  }

  countPending(): Promise<number> {
    return countPendingNodes(this.device.context.database);
  }

  async getId(path: string): Promise<string> {
    const node = (await this.getNodesByPath()).get(path);
    if (!node) throw new Error(`No live node has path ${path}`);
    return node.id;
  }

  /** Returns each file's text, and null for each folder. */
  async readTree(): Promise<Record<string, string | null>> {
    const tree: Record<string, string | null> = {};
    for (const [path, { id, kind }] of await this.getNodesByPath()) {
      tree[path] = kind === 'folder' ? null : decodeUtf8(await this.readBytes(id));
    }
    return tree;
  }

  async readBytes(id: string): Promise<Uint8Array> {
    const { source } = await openFile(this.device.context, id, this.readOptions);
    return source.read(0, source.sizeBytes);
  }

  /** Throws if two live nodes have one path, or if a live node cannot be reached from the top level. */
  async getNodesByPath(): Promise<Map<string, SyncNode>> {
    const nodes = (await getAllNodes(this.device.context.database)).filter(isLive);
    const nodesById = indexById(nodes);
    const entries = nodes.map((node): [string, SyncNode] => {
      const chain = getFolderChain(nodesById, node.id).reverse();
      if (chain[0]?.local.parentId !== null) throw new Error(`Node ${node.local.name} is unreachable`);
      return [chain.map(({ local }) => local.name).join('/') + (node.kind === 'folder' ? '/' : ''), node];
    });
    const nodesByPath = new Map(sortBy(entries, [([path]) => path]));
    if (nodesByPath.size < nodes.length) throw new Error('Two live nodes have one path');
    return nodesByPath;
  }
}

/** Returns "Phone A" and "Phone B" of one account, both in sync with `files`. */
export async function createFilePair(
  files: Record<string, string> = {},
  options: TestDeviceOptions = {},
): Promise<[FileDriver, FileDriver]> {
  const first = new FileDriver(await createTestDevice(options));
  const second = new FileDriver(await first.device.linkDevice(options));
  for (const [path, text] of Object.entries(files)) await first.writeFile(path, text);
  await syncInOrder(first, second);
  return [first, second];
}

export async function syncInOrder(...drivers: FileDriver[]): Promise<void> {
  for (const driver of drivers) await driver.sync();
}
