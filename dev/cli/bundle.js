const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const esbuild = require('esbuild');

const BUNDLE_PATH = path.join(__dirname, 'dist/device.js');

/**
 * Compiles the device into one file, and returns its path. Loading the modules one by one through
 * tsx takes several times as long, and adds a loader thread to the memory that benchmarks measure.
 * @returns {Promise<string>}
 */
async function buildBundle() {
  const { outputFiles } = await esbuild.build({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    platform: 'node',
    mainFields: ['module', 'main'],
    // These load binaries from their own directories.
    external: ['node-sqlite3-wasm', 'sharp'],
    // The modules of dev/node find the models and LiteRT relative to their directory.
    define: { __dirname: JSON.stringify(path.join(__dirname, '../node')) },
    write: false,
  });
  await esbuild.stop();
  // Another device can be loading the bundle meanwhile.
  const partialPath = `${BUNDLE_PATH}.${process.pid}`;
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  writeFileSync(partialPath, outputFiles[0].contents);
  renameSync(partialPath, BUNDLE_PATH);
  return BUNDLE_PATH;
}

module.exports = { buildBundle };
