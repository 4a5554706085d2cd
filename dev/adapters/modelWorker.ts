import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import createWasmModule from '@litertjs/core/wasm/litert_wasm_compat_internal.js';

import type { RunInference } from '../../services/cutout/model';
import { compileLiteRtModel, logLiteRtError } from './liteRtModel';

export interface ModelRequest {
  wasmUrl: string;
  modelUrl: string;
  input: ArrayBuffer;
}

export type ModelResponse = { output: Float32Array } | { errorMessage: string };

// loadLiteRt runs a script URL ending in ".js" to define the global ModuleFactory. Metro cannot
// serve JavaScript as an asset, so that script is bundled here and the URL is an empty one.
const EMPTY_SCRIPT_URL = 'data:text/javascript,//empty.js';

let runInference: RunInference | undefined;

async function loadModel({ wasmUrl, modelUrl }: ModelRequest): Promise<RunInference> {
  Object.assign(self, {
    ModuleFactory: () => createWasmModule({ locateFile: () => wasmUrl, printErr: logLiteRtError }),
  });
  await (getGlobalLiteRtPromise() ?? loadLiteRt(EMPTY_SCRIPT_URL));
  return compileLiteRtModel(modelUrl);
}

function sendResponse(response: ModelResponse): void {
  self.postMessage(response);
}

self.onmessage = async ({ data: request }: MessageEvent<ModelRequest>) => {
  try {
    runInference ??= await loadModel(request);
    sendResponse({ output: await runInference(request.input) });
  } catch (error) {
    sendResponse({ errorMessage: String(error) });
  }
};
