import path from 'node:path';

import { findFreePort, ROOT_DIRECTORY, waitForSuccess } from '@dev/node/childProcesses';
import { spawnExpo } from '@dev/node/expoProcess';
import { publishLiteRt } from '@dev/node/liteRtFiles';
import { buildShareViewer } from '@dev/node/shareViewerBuild';
import { generateSampleLibrary } from '@dev/sampleLibrary/generateSampleLibrary';

/** Builds the share page. Builds and serves the preview, unless PREVIEW_URL names a running one. Returns the teardown. */
export default async function setUpPreview(): Promise<(() => Promise<void>) | undefined> {
  await buildShareViewer();
  if (process.env.PREVIEW_URL) return undefined;
  await Promise.all([generateSampleLibrary(), publishLiteRt()]);
  await waitForSuccess(spawnExpo(['export', 'dev', '--platform', 'web'], ['ignore', 'ignore', 'inherit']));

  const { preview } = await import('vite');
  const port = await findFreePort();
  const root = path.join(ROOT_DIRECTORY, 'dev');
  const server = await preview({ root, configFile: false, preview: { host: '127.0.0.1', port } });
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
  return () => server.close();
}
