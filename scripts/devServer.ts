import { once } from 'node:events';

import { runScript } from '../dev/node/childProcesses';
import { spawnServerModule } from '../dev/node/serverProcess';

runScript(async () => {
  const server = spawnServerModule('dev', {}, 'inherit');
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
  await once(server, 'exit');
  process.exitCode = server.exitCode ?? 0;
});
