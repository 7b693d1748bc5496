declare module '*.css';

declare module '*.wasm' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.woff2' {
  const assetModule: number;
  export default assetModule;
}
