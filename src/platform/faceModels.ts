export const DETECTOR_INPUT_SIDE_PX = 192;
export const EMBEDDER_INPUT_SIDE_PX = 150;

/** The models of `assets/models/`, loaded on first use. An input is a square of RGB pixels, row by row. */
export interface FaceModels {
  /** `input` ranges from -1 to 1. Returns 16 regressors and one logit for each of 2,304 anchors. */
  runDetector(input: Float32Array<ArrayBuffer>): Promise<{ regressors: Float32Array; logits: Float32Array }>;
  /** `input` ranges from 0 to 255. Returns 128 values of unit length. */
  runEmbedder(input: Float32Array<ArrayBuffer>): Promise<Float32Array>;
}
