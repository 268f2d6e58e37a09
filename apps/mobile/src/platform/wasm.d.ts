/** Metro serves WebAssembly as an asset. */
declare module '*.wasm' {
  const asset: number;
  export default asset;
}
