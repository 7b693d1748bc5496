import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runScript } from '../node/childProcesses';
import { createDeviceProcess, type DeviceProcess } from './faults/deviceProcess';
import { FaultInjector } from './faults/faultInjector';
import { checkFinalState } from './faults/finalCheck';
import { startProxiedServer } from './faults/proxiedServer';
import { runRound, type Workload } from './faults/workload';
import { SeededRandom } from './seededRandom';
import { parseSimulationOptions } from './simulationOptions';

async function main(): Promise<void> {
  const { seed, runCount } = parseSimulationOptions();
  const directory = await mkdtemp(path.join(tmpdir(), 'copal-faults-'));
  const server = await startProxiedServer();
  const [source, target, checker] = (await Promise.all(
    ['a', 'b', 'c'].map((name) => createDeviceProcess(path.join(directory, name))),
  )) as [DeviceProcess, DeviceProcess, DeviceProcess];
  // Separate sequences keep the inputs of a seed the same, however many faults a step took.
  const injector = new FaultInjector(server, new SeededRandom(-seed - 1), runCount);
  const workload: Workload = {
    server,
    source,
    target,
    injector,
    random: new SeededRandom(seed),
    expected: {
      mediaHashes: new Map(),
      deletedMediaNames: [],
      contactNames: [],
      events: [],
      fileHashes: new Set(),
    },
  };
  try {
    await source.call('link', 'signUp', server.deviceUrl);
    await target.call('link', 'signIn', server.deviceUrl);
    let roundCount = 0;
    for (; injector.faults.length < runCount; roundCount += 1) await runRound(workload, roundCount);
    await checker.call('link', 'signIn', server.deviceUrl);
    const totals = await checkFinalState(workload, checker);
    const durationSeconds = Math.round(process.uptime());
    console.log(JSON.stringify({ seed, roundCount, durationSeconds, ...injector.summarize(), ...totals }));
    process.exitCode = 0;
  } catch (error) {
    console.error(`The server's log:\n${server.getLog()}`);
    throw error;
  } finally {
    await Promise.all([source, target, checker].map((device) => device.stop()));
    await server.stop();
    await rm(directory, { recursive: true });
  }
}

// A run that stalls empties the event loop, which must not look like success.
process.exitCode = 1;
runScript(main);
