import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_LOGIN } from '../../dev/logins';
import { waitForSuccess } from '../../dev/node/childProcesses';
import { spawnExpo } from '../../dev/node/expoProcess';

const DEVELOPMENT_SOURCE =
  /^\/?(dev|e2e|bench|scripts)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web|sharp|@photostructure)\//;

/** The Hermes compiler has no build for Linux on Arm. */
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

async function checkBundle(directory: string): Promise<void> {
  const fileNames = await readdir(directory);
  const sources: string[] = [];
  for (const fileName of fileNames) {
    const content = await readFile(path.join(directory, fileName), 'utf8');
    assert(!content.includes(DEMO_LOGIN.password), `${fileName} holds the demo password`);
    if (fileName.endsWith('.map')) sources.push(...(JSON.parse(content) as { sources: string[] }).sources);
  }
  assert(
    sources.includes('/src/adapters/nativePlatform.ts'),
    `the source map in ${directory} lacks the adapters`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
}

export async function checkBundles(outputDirectory: string): Promise<void> {
  const args = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  if (!hasHermesCompiler) args.push('--no-bytecode');
  await waitForSuccess(spawnExpo(args, ['ignore', 'ignore', 'inherit']));
  for (const platform of ['ios', 'android'])
    await checkBundle(path.join(outputDirectory, '_expo/static/js', platform));
}
