import { parseSimulationOptions } from './simulationOptions';
import { simulateSync } from './syncSimulation';

const PROGRESS_INTERVAL = 100;

async function main(): Promise<void> {
  const { seed: firstSeed, runCount } = parseSimulationOptions();

  const summary = { runCount, failedSeeds: [] as number[], checkedEditCount: 0, conflictCopyCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    const { error, trace, checkedEditCount, conflictCopyCount } = await simulateSync(seed);
    summary.checkedEditCount += checkedEditCount;
    summary.conflictCopyCount += conflictCopyCount;
    const doneCount = seed - firstSeed + 1;
    if (doneCount % PROGRESS_INTERVAL === 0) console.error(`${doneCount} of ${runCount} seeds done`);
    if (error === null) continue;
    summary.failedSeeds.push(seed);
    console.error(`Seed ${seed} failed:\n${trace.join('\n')}\n`, error);
  }
  console.log(JSON.stringify(summary));
  process.exitCode = summary.failedSeeds.length === 0 ? 0 : 1;
}

// A run that stalls empties the event loop, which must not look like success.
process.exitCode = 1;
main().catch((error: unknown) => console.error(error instanceof Error ? error.message : error));
