import wasmAsset from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import { Asset } from 'expo-asset';

import modelAsset from '../../assets/models/garment.tflite';
import { createModelRuntime } from '../../services/cutout/model';
import type { ModelRuntime } from '../../services/interfaces';
import type { ModelRequest, ModelResponse } from './modelWorker';

function getAssetUrl(asset: number): string {
  return new URL(Asset.fromModule(asset).uri, window.location.href).href;
}

/** Runs the phone's model file on LiteRT.js, in a worker. */
export function createBrowserModelRuntime(): ModelRuntime {
  let activeWorker: Worker | undefined;

  function runInWorker(input: ArrayBuffer): Promise<Float32Array> {
    const worker = activeWorker ?? new Worker(new URL('./modelWorker', window.location.href));
    activeWorker = worker;
    const request: ModelRequest = {
      wasmUrl: getAssetUrl(wasmAsset),
      modelUrl: getAssetUrl(modelAsset),
      input,
    };

    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<ModelResponse>) =>
        'output' in data ? resolve(data.output) : reject(new Error(data.errorMessage));
      worker.onerror = (event) => {
        // A worker whose script failed to load would never answer the next request.
        worker.terminate();
        activeWorker = undefined;
        reject(new Error(`Model worker failed: ${event.message}`));
      };
      worker.postMessage(request);
    });
  }

  return createModelRuntime(async () => runInWorker);
}
