import path from 'node:path';

import { ROOT_DIRECTORY } from './childProcesses';

/** Builds the page that the server serves for share links. */
export async function buildShareViewer(): Promise<void> {
  const { build } = await import('vite');
  await build({ root: path.join(ROOT_DIRECTORY, 'share-viewer'), logLevel: 'warn' });
}
