import { type CompiledModel, loadAndCompile, Tensor } from '@litertjs/core';
import { once } from 'es-toolkit';

import { DETECTOR_INPUT_SIDE_PX, EMBEDDER_INPUT_SIDE_PX, type FaceModels } from '@/platform/faceModels';

interface LiteRtSources {
  /** Calls `loadLiteRt`. */
  loadRuntime: () => Promise<unknown>;
  /** Returns the model's URL or bytes. */
  getModel: (name: 'detector' | 'embedder') => string | Uint8Array;
}

async function runModel(
  model: CompiledModel,
  input: Float32Array<ArrayBuffer>,
  sidePx: number,
): Promise<Float32Array[]> {
  const inputTensor = new Tensor(input, [1, sidePx, sidePx, 3]);
  const outputTensors = await model.run([inputTensor]);
  const outputs = outputTensors.map((tensor) => new Float32Array(tensor.toTypedArray()));
  for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
  return outputs;
}

/** Runs the phone's model files in WebAssembly. The runtime, 9 MB, loads on first use. */
export function createLiteRtFaceModels({ loadRuntime, getModel }: LiteRtSources): FaceModels {
  const loadModels = once(async () => {
    await loadRuntime();
    return {
      detector: await loadAndCompile(getModel('detector'), { accelerator: 'wasm' }),
      embedder: await loadAndCompile(getModel('embedder'), { accelerator: 'wasm' }),
    };
  });
  return {
    async runDetector(input) {
      const [regressors, logits] = await runModel(
        (await loadModels()).detector,
        input,
        DETECTOR_INPUT_SIDE_PX,
      );
      return { regressors: regressors!, logits: logits! };
    },
    async runEmbedder(input) {
      const [embedding] = await runModel((await loadModels()).embedder, input, EMBEDDER_INPUT_SIDE_PX);
      return embedding!;
    },
  };
}
