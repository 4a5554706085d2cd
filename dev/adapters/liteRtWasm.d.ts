declare module '@litertjs/core/wasm/litert_wasm_compat_internal.js' {
  /** The Emscripten module factory. */
  export default function createWasmModule(options: object): Promise<unknown>;
}
