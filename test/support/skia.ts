import { createRequire } from 'node:module';
import path from 'node:path';

import type { SkiaApi } from '../../types/skia';

const requireFromProject = createRequire(path.resolve('package.json'));

let skiaPromise: Promise<SkiaApi> | undefined;

async function createSkia(): Promise<SkiaApi> {
  const initCanvasKit = requireFromProject('canvaskit-wasm/bin/full/canvaskit');
  const canvasKit: unknown = await initCanvasKit();
  // Parts of the web implementation read the global instead of the instance passed in.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  const { JsiSkApi } = requireFromProject('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(canvasKit);
}

/** Loads real Skia (CanvasKit) in Node, once per process. */
export function loadSkia(): Promise<SkiaApi> {
  skiaPromise ??= createSkia();
  return skiaPromise;
}
