import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { LITERT_BUILD_NAME } from '../faces/liteRtBuild';

export const LITERT_DIRECTORY = path.join(__dirname, '../../node_modules/@litertjs/core/wasm');

/** LiteRT loads its script by URL, and Metro serves a script unchanged only from `public/`. */
export async function publishLiteRt(): Promise<void> {
  const outputDirectory = path.join(__dirname, '../public/litert');
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of [`${LITERT_BUILD_NAME}.js`, `${LITERT_BUILD_NAME}.wasm`]) {
    await copyFile(path.join(LITERT_DIRECTORY, fileName), path.join(outputDirectory, fileName));
  }
}
