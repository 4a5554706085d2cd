import type { SkPicture } from '@shopify/react-native-skia';

/** Skia's web canvas labels its sRGB pixels as Display P3, which shows them oversaturated. */
function keepCanvasInSrgb(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    set: () => undefined,
  });
}

/**
 * Skia's web canvas records a picture for each frame and never disposes it, and a picture keeps
 * its images alive. The app shows one canvas at a time, so only the latest picture is in use.
 */
function disposeReplacedPictures(): void {
  const setProperty = SkiaViewApi.setJsiProperty.bind(SkiaViewApi);
  let latestPicture: SkPicture | undefined;
  SkiaViewApi.setJsiProperty = (nativeId, name, value) => {
    setProperty(nativeId, name, value);
    if (name === 'picture') {
      latestPicture?.dispose();
      latestPicture = value as SkPicture;
    }
  };
}

/** Makes Skia's `Canvas` treat colour and memory in the browser as it does on a phone. */
export function adaptSkiaCanvas(): void {
  keepCanvasInSrgb();
  disposeReplacedPictures();
}
