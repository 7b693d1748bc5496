import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runScript } from '../dev/node/childProcesses';
import { checkBundles } from './phoneBuilds/checkBundles';
import { checkNativeProjects } from './phoneBuilds/checkNativeProjects';

runScript(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'copal-phone-builds-'));
  try {
    await checkNativeProjects(path.join(directory, 'project'));
    console.log('The native projects have the expected permissions and backup flags.');
    await checkBundles(path.join(directory, 'bundles'));
    console.log('The iOS and Android bundles hold no development code.');
  } finally {
    await rm(directory, { recursive: true });
  }
});
