import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { DEMO_LOGIN } from '../dev/logins';
import { findFreePort, runScript, stopProcess } from '../dev/node/childProcesses';
import { environment } from '../dev/node/environment';
import { spawnExpo } from '../dev/node/expoProcess';
import { publishLiteRt } from '../dev/node/liteRtFiles';
import { spawnDevelopmentServer, waitUntilServing } from '../dev/node/serverProcess';
import { buildShareViewer } from '../dev/node/shareViewerBuild';
import { generateSampleLibrary } from '../dev/sampleLibrary/generateSampleLibrary';

const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_PORTS = { PORT: 8000, METRO_PORT: 8081, PREVIEW_PORT: 8082 };

async function getPort(variable: keyof typeof DEFAULT_PORTS): Promise<string> {
  const port = Number(environment[variable] ?? DEFAULT_PORTS[variable]);
  try {
    return String(await findFreePort(port));
  } catch (cause) {
    throw new Error(`Port ${port} is not available. Stop the program that uses it, or set ${variable}.`, {
      cause,
    });
  }
}

/** Returns the address under which a client reaches a server that listens on HOST. */
function getServerHost(): string {
  const host = environment.HOST ?? LOOPBACK_HOST;
  if (host !== '0.0.0.0') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? LOOPBACK_HOST;
}

async function startProcesses(children: ChildProcess[]): Promise<void> {
  const serverPort = await getPort('PORT');
  const metroPort = await getPort('METRO_PORT');
  const previewPort = await getPort('PREVIEW_PORT');
  const serverUrl = `http://${getServerHost()}:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  console.log('Building the share page.');
  await Promise.all([generateSampleLibrary(), publishLiteRt(), buildShareViewer()]);

  console.log('Starting the server, Metro and the preview.');
  const server = spawnDevelopmentServer({ PORT: serverPort });
  children.push(server);
  if (!(await waitUntilServing(server, `${serverUrl}/health`))) throw new Error('The server did not start.');

  const metro = spawnExpo(['start', '--dev-client', '--port', metroPort], 'inherit', {
    COPAL_SERVER_URL: serverUrl,
  });
  const preview = spawnExpo(
    ['start', 'dev', '--web', '--port', previewPort],
    ['ignore', 'ignore', 'inherit'],
    {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  );
  children.push(metro, preview);
  if (!(await waitUntilServing(preview, previewUrl))) throw new Error('The preview did not start.');

  console.log(`
  Preview      ${previewUrl}   (second phone: ${previewUrl}/?device=b)
  Server       ${serverUrl}
  Phone Metro  http://localhost:${metroPort}   (needs a development build: docs/development.md)

  Demo login, created by "Sign in as the demo account" in the preview's panel:
    e-mail      ${DEMO_LOGIN.email}
    password    ${DEMO_LOGIN.password}
    passphrase  ${DEMO_LOGIN.passphrase}
`);
}

runScript(async () => {
  const children: ChildProcess[] = [];
  const stopAll = (): Promise<unknown> => Promise.all(children.map((child) => stopProcess(child)));
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => void stopAll().then(() => process.exit()));
  try {
    await startProcesses(children);
    await Promise.race(children.map((child) => once(child, 'exit')));
  } finally {
    await stopAll();
  }
});
