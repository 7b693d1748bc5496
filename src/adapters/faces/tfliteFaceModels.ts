import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import type { FaceModels } from '@/platform/faceModels';

import detectorModule from '../../../assets/models/detector/face_detector.tflite';
import embedderModule from '../../../assets/models/embedder/face_embedder.tflite';

async function loadModel(assetModule: number): Promise<TfliteModel> {
  // The library cannot read a bundled asset in an Android release build, so it gets a file.
  // `fromModule` remembers a copy in the cache directory, which a sign-in empties; a new Asset does not.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`Asset name=${name} has no localUri after downloadAsync`);
  return loadTensorflowModel({ url: localUri }, []);
}

function createModelRunner(
  assetModule: number,
): (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]> {
  // The library does not lock its interpreter, and it reuses the output buffers.
  const mutex = new Mutex();
  let model: TfliteModel | undefined;
  return (input) =>
    mutex.runExclusive(async () => {
      model ??= await loadModel(assetModule);
      // It also ignores an input of the wrong size, and would run on the previous one.
      const expectedLength = model.inputs[0]?.shape.reduce((product, size) => product * size);
      const length = input.buffer.byteLength / input.BYTES_PER_ELEMENT;
      if (length !== expectedLength)
        throw new Error(`input has ${length} values, expected ${expectedLength}`);
      const outputs = await model.run([input.buffer]);
      return outputs.map((buffer) => new Float32Array(buffer).slice());
    });
}

const runDetectorModel = createModelRunner(detectorModule);
const runEmbedderModel = createModelRunner(embedderModule);

export const tfliteFaceModels: FaceModels = {
  async runDetector(input) {
    const [regressors, logits] = await runDetectorModel(input);
    return { regressors: regressors!, logits: logits! };
  },
  async runEmbedder(input) {
    const [embedding] = await runEmbedderModel(input);
    return embedding!;
  },
};
