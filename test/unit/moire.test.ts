import sharp from 'sharp';
import { expect, test } from 'vitest';

import { encodePackImage, listPackImages } from '../../services/pack/packImages';
import { createPackSource } from '../../services/pack/packSource';
import { EXPORT_LONG_EDGES } from '../../types/preferences';
import { createDataUri } from '../support/device';
import { createMemoryFileStore } from '../support/memoryStorage';
import { createPackEnvironment, SMALL_EXPORT_SETTINGS } from '../support/packEnvironment';

const PHOTO_SIZE = { width: 3024, height: 4032 };
/** In photo pixels, one per horizontal band. They lie around each export's own pixel pitch. */
const PERIODS = [2.1, 2.4, 2.7, 3.5, 4, 4.3, 5.2, 7.2];
const AMPLITUDE = 100;
/** Bands from the beat of two frequencies are coarse, so they survive a blur that removes fabric. */
const BLUR_SIGMA = 2.5;
/** A standard deviation, in 8-bit levels. */
const MAX_BANDING = 5;

type Pattern = (phaseX: number, phaseY: number) => number;

const PATTERNS: Record<string, Pattern> = {
  stripes: (phaseX) => Math.sin(phaseX),
  knit: (phaseX, phaseY) => Math.sin(phaseX) * Math.sin(phaseY),
};

function drawFabric(pattern: Pattern): Promise<Buffer> {
  const { width, height } = PHOTO_SIZE;
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    const frequency = (2 * Math.PI) / PERIODS[Math.floor((y / height) * PERIODS.length)]!;
    for (let x = 0; x < width; x += 1) {
      pixels[y * width + x] = 128 + AMPLITUDE * pattern(x * frequency, y * frequency);
    }
  }
  return sharp(pixels, { raw: { ...PHOTO_SIZE, channels: 1 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Returns the strength of the coarse bands in the middle of each band of `PERIODS`. */
async function measureBanding(image: Uint8Array): Promise<number[]> {
  const { data, info } = await sharp(image)
    .blur({ sigma: BLUR_SIGMA, precision: 'float', minAmplitude: 0.01 })
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const margin = 20;
  return PERIODS.map((_, bandIndex) => {
    const centerY = Math.round(((bandIndex + 0.5) / PERIODS.length) * info.height);
    const values: number[] = [];
    for (let y = centerY - margin; y < centerY + margin; y += 1) {
      values.push(...data.subarray(y * info.width + margin, (y + 1) * info.width - margin));
    }
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
  });
}

test('the measure detects the moiré of an unfiltered reduction', async () => {
  const reduction = sharp(await drawFabric(PATTERNS.stripes!)).affine([0.268, 0, 0, 0.268], {
    interpolator: 'bilinear',
  });
  expect(Math.max(...(await measureBanding(await reduction.toBuffer())))).toBeGreaterThan(
    5 * MAX_BANDING,
  );
});

test.each(Object.entries(PATTERNS))(
  'fine %s export without moiré at every size',
  async (_, pattern) => {
    const { services, addItem } = await createPackEnvironment(createMemoryFileStore());
    const source = createPackSource(await addItem({}, [createDataUri(await drawFabric(pattern))]));
    const [image] = listPackImages(services, source, SMALL_EXPORT_SETTINGS);
    for (const longEdge of EXPORT_LONG_EDGES) {
      const banding = await measureBanding(
        await encodePackImage(image!, { ...SMALL_EXPORT_SETTINGS, longEdge }),
      );
      expect.soft(Math.max(...banding), `longEdge=${longEdge}`).toBeLessThan(MAX_BANDING);
    }
  },
);
