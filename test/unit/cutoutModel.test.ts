import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';

import {
  createModelRuntime,
  MODEL_INPUT_LENGTH,
  MODEL_SIZE,
  type RunInference,
} from '../../services/cutout/model';
import { yieldToEventLoop } from '../../utils/scheduling';
import { createNodeModelRuntime, MODEL_PATH } from '../support/modelRuntime';

/** Builtin operators, with versions that TensorFlow Lite 2.14 already runs. iOS bundles 2.17. */
const ALLOWED_OPERATORS = {
  ADD: { code: 0, version: 1 },
  CONCATENATION: { code: 2, version: 1 },
  CONV_2D: { code: 3, version: 1 },
  DEPTHWISE_CONV_2D: { code: 4, version: 1 },
  LOGISTIC: { code: 14, version: 1 },
  MAX_POOL_2D: { code: 17, version: 1 },
  MUL: { code: 18, version: 1 },
  RESHAPE: { code: 22, version: 1 },
  RESIZE_BILINEAR: { code: 23, version: 3 },
  SOFTMAX: { code: 25, version: 1 },
  TANH: { code: 28, version: 1 },
  PAD: { code: 34, version: 1 },
  TRANSPOSE: { code: 39, version: 1 },
  MEAN: { code: 40, version: 1 },
  SUB: { code: 41, version: 1 },
  MAXIMUM: { code: 55, version: 1 },
  MINIMUM: { code: 57, version: 1 },
  SLICE: { code: 65, version: 1 },
  TRANSPOSE_CONV: { code: 67, version: 3 },
  BATCH_MATMUL: { code: 126, version: 1 },
};

/** Field indices in TensorFlow Lite's schema.fbs. */
const FIELD_INDEX = { operatorCodes: 1, operatorVersion: 2, builtinCode: 3 };

function readOperators(model: Buffer): { code: number; version: number }[] {
  const followOffset = (position: number) => position + model.readUInt32LE(position);

  function getFieldOffset(table: number, fieldIndex: number): number {
    const vtable = table - model.readInt32LE(table);
    const entryOffset = 4 + 2 * fieldIndex;
    return entryOffset < model.readUInt16LE(vtable) ? model.readUInt16LE(vtable + entryOffset) : 0;
  }

  function readInteger(table: number, fieldIndex: number, defaultValue: number): number {
    const offset = getFieldOffset(table, fieldIndex);
    return offset === 0 ? defaultValue : model.readInt32LE(table + offset);
  }

  const root = followOffset(0);
  const vector = followOffset(root + getFieldOffset(root, FIELD_INDEX.operatorCodes));
  return Array.from({ length: model.readUInt32LE(vector) }, (_, index) => {
    const table = followOffset(vector + 4 + 4 * index);
    return {
      code: readInteger(table, FIELD_INDEX.builtinCode, 0),
      version: readInteger(table, FIELD_INDEX.operatorVersion, 1),
    };
  });
}

const createInput = () => new Float32Array(MODEL_INPUT_LENGTH);

describe('the bundled model', () => {
  it('is at most 8 MB', () => {
    expect(readFileSync(MODEL_PATH).length).toBeLessThanOrEqual(8_000_000);
  });

  it('uses exactly the operators that are known to exist on phones', () => {
    const operators = readOperators(readFileSync(MODEL_PATH));

    expect(new Set(operators)).toEqual(new Set(Object.values(ALLOWED_OPERATORS)));
  });

  it('returns one value for each input pixel', async () => {
    const output = await createNodeModelRuntime().run(createInput());

    expect(output.length).toBe(MODEL_SIZE * MODEL_SIZE);
  });
});

describe('createModelRuntime', () => {
  const returnOne: RunInference = async () => Float32Array.of(1);

  it('loads the model once', async () => {
    const loadModel = vi.fn(async () => returnOne);
    const runtime = createModelRuntime(loadModel);

    await Promise.all([runtime.run(createInput()), runtime.run(createInput())]);

    expect(loadModel).toHaveBeenCalledTimes(1);
  });

  it('retries a failed load on the next call', async () => {
    const loadModel = vi.fn(async () => returnOne).mockRejectedValueOnce(new Error('load failed'));
    const runtime = createModelRuntime(loadModel);

    await expect(runtime.run(createInput())).rejects.toThrow('load failed');
    await expect(runtime.run(createInput())).resolves.toEqual(Float32Array.of(1));
  });

  it.each([
    ['of the wrong length', new Float32Array(4)],
    ['that is part of a larger buffer', new Float32Array(MODEL_INPUT_LENGTH + 1).subarray(1)],
  ])('rejects an input %s', async (_, input) => {
    await expect(createModelRuntime(async () => returnOne).run(input)).rejects.toThrow(RangeError);
  });

  it('runs one inference at a time', async () => {
    const events: string[] = [];
    const runtime = createModelRuntime(async () => async () => {
      events.push('start');
      await yieldToEventLoop();
      events.push('end');
      return Float32Array.of(1);
    });

    await Promise.all([runtime.run(createInput()), runtime.run(createInput())]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it("copies the interpreter's reused output buffer", async () => {
    const reusedOutput = Float32Array.of(1);
    const runtime = createModelRuntime(async () => async () => reusedOutput);

    const output = await runtime.run(createInput());
    reusedOutput.fill(2);

    expect(output).toEqual(Float32Array.of(1));
  });
});
