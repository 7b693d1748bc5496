import { loadLiteRt } from '@litertjs/core';
import { Asset } from 'expo-asset';

import detectorModule from '../../assets/models/detector/face_detector.tflite';
import embedderModule from '../../assets/models/embedder/face_embedder.tflite';
import { createLiteRtFaceModels } from '../faces/liteRtFaceModels';
import { LITERT_BUILD_NAME } from '../faces/liteRtBuild';

const MODULES = { detector: detectorModule, embedder: embedderModule };

export const browserFaceModels = createLiteRtFaceModels({
  loadRuntime: () => loadLiteRt(`/litert/${LITERT_BUILD_NAME}.js`),
  getModel: (name) => Asset.fromModule(MODULES[name]).uri,
});
