// Metro resolves these imports to asset references for `Asset.fromModule`.
declare module '*.tflite' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}
