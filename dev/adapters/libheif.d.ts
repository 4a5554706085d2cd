// The package declares types only for its low-level bindings.
declare module 'libheif-js/wasm-bundle' {
  export interface HeifImage {
    get_width(): number;
    get_height(): number;
    /** Fills `target` with upright RGBA pixels. `callback` receives null when decoding fails. */
    display(target: ImageData, callback: (result: ImageData | null) => void): void;
  }

  export class HeifDecoder {
    /** Returns an empty list when the file cannot be parsed. */
    decode(bytes: Uint8Array): HeifImage[];
  }
}
