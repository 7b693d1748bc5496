import { once } from 'node:events';

import { runScript } from '../dev/node/childProcesses';
import { spawnDevelopmentServer } from '../dev/node/serverProcess';
import { buildShareViewer } from '../dev/node/shareViewerBuild';

runScript(async () => {
  await buildShareViewer();
  const server = spawnDevelopmentServer();
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
  await once(server, 'exit');
  process.exitCode = server.exitCode ?? 0;
});
