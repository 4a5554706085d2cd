import type { SkPicture } from '@shopify/react-native-skia';
import type { ISkiaViewApiWeb } from '@shopify/react-native-skia/lib/typescript/src/specs/NativeSkiaModule.web';

declare const SkiaViewApi: ISkiaViewApiWeb;

// Skia's web canvas never releases its pictures, views or GPU contexts; the native one does. The
// app shows one canvas at a time, so only the latest of each is in use.

/** Each frame records a picture, and a picture keeps its images alive. */
function releaseReplacedPictures(): void {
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

function releaseReplacedViews(): void {
  const registerView = SkiaViewApi.registerView.bind(SkiaViewApi);
  SkiaViewApi.registerView = (nativeId, view) => {
    SkiaViewApi.views = {};
    registerView(nativeId, view);
    SkiaViewApi.deferedPictures = {};
  };
}

function releaseReplacedGpuContexts(): void {
  const createContext = CanvasKit.MakeWebGLContext.bind(CanvasKit);
  let releaseLatestContext: (() => void) | undefined;
  CanvasKit.MakeWebGLContext = (handle) => {
    releaseLatestContext?.();
    const context = createContext(handle);
    releaseLatestContext = () => {
      context?.releaseResourcesAndAbandonContext();
      context?.delete();
      CanvasKit.deleteContext(handle);
    };
    return context;
  };
}

/** The web canvas also labels its sRGB pixels as Display P3, which shows them oversaturated. */
function keepCanvasInSrgb(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
    set: () => undefined,
  });
}

/** Makes Skia's `Canvas` treat memory and colour in the browser as it does on a phone. */
export function adaptSkiaCanvas(): void {
  releaseReplacedPictures();
  releaseReplacedViews();
  releaseReplacedGpuContexts();
  keepCanvasInSrgb();
}
