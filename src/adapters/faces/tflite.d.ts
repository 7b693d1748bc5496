declare module '*.tflite' {
  const assetModule: number;
  export default assetModule;
}
