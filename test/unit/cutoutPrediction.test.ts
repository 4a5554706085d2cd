import { describe, expect, it, vi } from 'vitest';

import { MODEL_INPUT_LENGTH, MODEL_SIZE } from '../../services/cutout/model';
import { predictMask } from '../../services/cutout/predictMask';
import type { ModelRuntime } from '../../services/interfaces';

const TOP_LEFT_PIXEL = [10, 20, 30, 255];

function createGridPixels(): Uint8Array {
  const pixels = new Uint8Array(MODEL_INPUT_LENGTH);
  pixels.set(TOP_LEFT_PIXEL);
  return pixels;
}

/** Each output holds one value in its left half and another in its right half. */
function createRuntime(...outputs: { left: number; right: number }[]) {
  const run = vi.fn<ModelRuntime['run']>();
  for (const { left, right } of outputs) {
    run.mockResolvedValueOnce(
      Float32Array.from({ length: MODEL_SIZE * MODEL_SIZE }, (_, index) =>
        index % MODEL_SIZE < MODEL_SIZE / 2 ? left : right,
      ),
    );
  }
  return { run };
}

const createUncertainRuntime = () =>
  createRuntime({ left: 100, right: 0 }, { left: 20, right: 240 });

describe('predictMask', () => {
  it.each([
    ['is certain', { left: 255, right: 0 }],
    ['shows no garment', { left: 0, right: 0 }],
  ])('runs the model once when its prediction %s', async (_, output) => {
    const runtime = createRuntime(output);

    await predictMask(runtime, createGridPixels());

    expect(runtime.run).toHaveBeenCalledTimes(1);
  });

  it('runs the model on the mirror image after an uncertain prediction', async () => {
    const runtime = createUncertainRuntime();

    await predictMask(runtime, createGridPixels());

    const topRightPixel = runtime.run.mock.calls[1]?.[0].slice(
      (MODEL_SIZE - 1) * 4,
      MODEL_SIZE * 4,
    );
    expect(topRightPixel).toEqual(Float32Array.from(TOP_LEFT_PIXEL));
  });

  it("averages both predictions in the photo's orientation", async () => {
    const { values } = await predictMask(createUncertainRuntime(), createGridPixels());

    expect([values[0], values.at(-1)]).toEqual([170, 10]);
  });

  it('does not modify gridPixels', async () => {
    const gridPixels = createGridPixels();

    await predictMask(createUncertainRuntime(), gridPixels);

    expect([...gridPixels.subarray(0, 4)]).toEqual(TOP_LEFT_PIXEL);
  });
});
