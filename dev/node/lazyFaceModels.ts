import type { FaceModels } from '@/platform/faceModels';

async function importModels(): Promise<FaceModels> {
  return (await import('./nodeFaceModels')).nodeFaceModels;
}

/** Imports LiteRT on first use, so that a command or test without faces starts sooner. */
export const lazyFaceModels: FaceModels = {
  runDetector: async (input) => (await importModels()).runDetector(input),
  runEmbedder: async (input) => (await importModels()).runEmbedder(input),
};
