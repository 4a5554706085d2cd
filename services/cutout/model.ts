import pLimit from 'p-limit';

import type { Size } from '../../types/geometry';
import type { ModelRuntime } from '../interfaces';

/** The model maps a square RGBA image to a mask of the same size, both float32 in 0-255. */
export const MODEL_SIZE = 448;
export const GRID_SIZE: Size = { width: MODEL_SIZE, height: MODEL_SIZE };
export const MODEL_INPUT_SHAPE = [1, MODEL_SIZE, MODEL_SIZE, 4];
export const MODEL_INPUT_LENGTH = MODEL_SIZE * MODEL_SIZE * 4;

export type RunInference = (input: ArrayBuffer) => Promise<Float32Array>;

/** The native runtime reads the whole buffer and ignores one of the wrong size without an error. */
function getInputBuffer({ buffer, length, byteLength }: Float32Array): ArrayBuffer {
  const isWholeBuffer = buffer instanceof ArrayBuffer && buffer.byteLength === byteLength;
  if (length !== MODEL_INPUT_LENGTH || !isWholeBuffer) {
    throw new RangeError(
      `input must fill its buffer with ${MODEL_INPUT_LENGTH} values: ` +
        `length=${length} bufferByteLength=${buffer.byteLength}`,
    );
  }
  return buffer;
}

/**
 * The behaviour that every runtime shares: the model loads on first use, a failed load is retried
 * by the next call, calls run one at a time, and the interpreter's reused output is copied.
 */
export function createModelRuntime(loadModel: () => Promise<RunInference>): ModelRuntime {
  const limitConcurrency = pLimit(1);
  let runInference: RunInference | undefined;

  return {
    run: (input) =>
      limitConcurrency(async () => {
        const inputBuffer = getInputBuffer(input);
        runInference ??= await loadModel();
        return (await runInference(inputBuffer)).slice();
      }),
  };
}
