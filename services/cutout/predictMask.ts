import { type MaskGrid, TRANSPARENT } from '../../imaging/maskRuns';
import type { ModelRuntime } from '../interfaces';
import { measureAreas } from './confidence';
import { GRID_SIZE, MODEL_SIZE } from './model';

/** A fraction of the garment's area. The outline alone makes about 3% uncertain. */
const MAX_SINGLE_PASS_UNCERTAINTY = 0.04;

/** Mirrors a MODEL_SIZE x MODEL_SIZE grid left to right, in place. */
function mirrorRows(cells: Uint8Array | Uint32Array): void {
  for (let start = 0; start < cells.length; start += MODEL_SIZE) {
    cells.subarray(start, start + MODEL_SIZE).reverse();
  }
}

async function runModel(modelRuntime: ModelRuntime, gridPixels: Uint8Array): Promise<MaskGrid> {
  const output = await modelRuntime.run(new Float32Array(gridPixels));
  return { ...GRID_SIZE, values: new Uint8Array(output) };
}

async function runModelMirrored(
  modelRuntime: ModelRuntime,
  gridPixels: Uint8Array,
): Promise<MaskGrid> {
  const mirroredPixels = new Uint8Array(gridPixels);
  // One 32-bit element holds a whole RGBA pixel, so its channels stay in order.
  mirrorRows(new Uint32Array(mirroredPixels.buffer));
  const prediction = await runModel(modelRuntime, mirroredPixels);
  mirrorRows(prediction.values);
  return prediction;
}

/**
 * Predicts the garment in MODEL_SIZE x MODEL_SIZE RGBA pixels. An uncertain prediction is averaged
 * with one for the mirror image, on which the model makes different errors.
 */
export async function predictMask(
  modelRuntime: ModelRuntime,
  gridPixels: Uint8Array,
): Promise<MaskGrid> {
  const first = await runModel(modelRuntime, gridPixels);
  const { garmentArea, uncertainArea } = measureAreas(first);
  if (uncertainArea <= MAX_SINGLE_PASS_UNCERTAINTY * garmentArea) {
    return first;
  }
  const second = await runModelMirrored(modelRuntime, gridPixels);
  const values = first.values.map(
    (value, index) => (value + (second.values[index] ?? TRANSPARENT)) / 2,
  );
  return { ...first, values };
}
