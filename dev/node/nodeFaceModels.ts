import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { loadLiteRt } from '@litertjs/core';

import { LITERT_BUILD_NAME } from '../faces/liteRtBuild';
import { createLiteRtFaceModels } from '../faces/liteRtFaceModels';
import { LITERT_DIRECTORY } from './liteRtFiles';

const MODEL_DIRECTORY = path.join(__dirname, '../../assets/models');

/** Evaluates LiteRT's Emscripten script, which is CommonJS inside a package of ES modules. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  // eslint-disable-next-line @typescript-eslint/no-implied-eval -- node:vm would compile it outside Jest's realm.
  const evaluate = new Function('require', '__dirname', source) as (...values: unknown[]) => unknown;
  Object.assign(globalThis, {
    ModuleFactory: evaluate(createRequire(scriptPath), LITERT_DIRECTORY),
    // The runtime logs each delegate that it creates. Failures are thrown.
    Module: { printErr: () => undefined },
  });
}

export const nodeFaceModels = createLiteRtFaceModels({
  async loadRuntime() {
    // LiteRT expects the globals of a web worker.
    Object.assign(globalThis, { self: globalThis, importScripts });
    // It looks for WebGPU, which the models do not use, and logs a stack trace when there is none.
    const { warn } = console;
    console.warn = () => undefined;
    await loadLiteRt(path.join(LITERT_DIRECTORY, `${LITERT_BUILD_NAME}.js`)).finally(
      () => (console.warn = warn),
    );
  },
  getModel: (name) => new Uint8Array(readFileSync(path.join(MODEL_DIRECTORY, name, `face_${name}.tflite`))),
});
