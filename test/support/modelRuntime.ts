import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { compileLiteRtModel, logLiteRtError } from '../../dev/adapters/liteRtModel';
import { createSegmenter } from '../../services/cutout/createSegmenter';
import { createModelRuntime, type RunInference } from '../../services/cutout/model';
import type { ModelRuntime, Segmenter } from '../../services/interfaces';
import { loadSkia } from './skia';

export const MODEL_PATH = path.resolve('assets/models/garment.tflite');
const WASM_DIRECTORY = path.resolve('node_modules/@litertjs/core/wasm');

/** Evaluates Emscripten's CommonJS loader, which `require` refuses in an ES module package. */
function importWasmLoader(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const evaluateLoader = compileFunction(source, ['require', '__dirname']);
  const createWasmModule = evaluateLoader(createRequire(scriptPath), WASM_DIRECTORY);
  Object.assign(globalThis, {
    ModuleFactory: () => createWasmModule({ printErr: logLiteRtError }),
  });
}

/** LiteRT.js supports only browsers, so Node provides the two worker globals that it loads with. */
async function loadLiteRtInNode(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts: importWasmLoader });
  // Loading always probes for WebGPU and prints a stack trace when there is none.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
  }
}

async function loadModel(): Promise<RunInference> {
  await (getGlobalLiteRtPromise() ?? loadLiteRtInNode());
  return compileLiteRtModel(new Uint8Array(readFileSync(MODEL_PATH)));
}

export function createNodeModelRuntime(): ModelRuntime {
  return createModelRuntime(loadModel);
}

/** The app's own segmenter, on real Skia and the bundled model. */
export async function createNodeSegmenter(): Promise<Segmenter> {
  return createSegmenter({ skia: await loadSkia(), modelRuntime: createNodeModelRuntime() });
}

/** Skia loads URIs with `fetch`, which in Node reads `blob:` but not `file:`. */
export async function segmentBytes(segmenter: Segmenter, photo: Uint8Array): Promise<Uint8Array> {
  const uri = URL.createObjectURL(new Blob([new Uint8Array(photo)]));
  try {
    return await segmenter.segment(uri);
  } finally {
    URL.revokeObjectURL(uri);
  }
}
