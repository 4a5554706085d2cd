import { HeifDecoder } from 'libheif-js/wasm-bundle';

export interface HeicRequest {
  bytes: Uint8Array;
  /** libheif does not convert colours, so its pixels are tagged for the browser to convert. */
  colorSpace: PredefinedColorSpace;
}

/** Null when the file cannot be decoded. */
export type HeicResponse = ImageData | null;

function sendResponse(pixels: HeicResponse): void {
  self.postMessage(pixels, { transfer: pixels ? [pixels.data.buffer] : [] });
}

self.onmessage = ({ data: { bytes, colorSpace } }: MessageEvent<HeicRequest>) => {
  const [image] = new HeifDecoder().decode(bytes);
  if (!image) {
    sendResponse(null);
    return;
  }
  image.display(new ImageData(image.get_width(), image.get_height(), { colorSpace }), sendResponse);
};
