import { loadAndCompile, Tensor } from '@litertjs/core';

import { MODEL_INPUT_SHAPE, type RunInference } from '../../services/cutout/model';

/** LiteRT writes its start-up log to stderr, which would show as console errors. */
export function logLiteRtError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) {
    console.error(line);
  }
}

/** Compiles the model from its URL or its bytes. `loadLiteRt` must have finished. */
export async function compileLiteRtModel(source: string | Uint8Array): Promise<RunInference> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });

  return async (input) => {
    const inputTensor = new Tensor(new Float32Array(input), MODEL_INPUT_SHAPE);
    const [outputTensor] = await model.run(inputTensor).finally(() => inputTensor.delete());
    if (!outputTensor) {
      throw new Error('CompiledModel.run returned no output tensor');
    }
    return new Float32Array(await outputTensor.data().finally(() => outputTensor.delete()));
  };
}
