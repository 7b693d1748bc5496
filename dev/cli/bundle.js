const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const esbuild = require('esbuild');

/**
 * Compiles the device into one file, and returns its path. Loading the modules one by one through
 * tsx takes several times as long, and adds a loader thread to the memory that benchmarks measure.
 * @param {string} [entryPath]
 * @returns {Promise<string>}
 */
async function buildBundle(entryPath = path.join(__dirname, 'main.ts')) {
  const bundlePath = path.join(__dirname, 'dist', `${path.parse(entryPath).name}.js`);
  const { outputFiles } = await esbuild.build({
    entryPoints: [entryPath],
    bundle: true,
    platform: 'node',
    mainFields: ['module', 'main'],
    // These load binaries from their own directories.
    external: ['@photostructure/sqlite', 'sharp'],
    // The modules of dev/node find the models and LiteRT relative to their directory.
    define: { __dirname: JSON.stringify(path.join(__dirname, '../node')) },
    write: false,
  });
  await esbuild.stop();
  // Another device can be loading the bundle meanwhile.
  const partialPath = `${bundlePath}.${process.pid}`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  writeFileSync(partialPath, outputFiles[0].contents);
  renameSync(partialPath, bundlePath);
  return bundlePath;
}

module.exports = { buildBundle };
