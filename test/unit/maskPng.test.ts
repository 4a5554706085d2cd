import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { withDisposal } from '../../imaging/disposal';
import { decodeImage, readRgbaPixels } from '../../imaging/images';
import { encodeMaskPng } from '../../imaging/maskPng';
import { createMaskGrid } from '../../imaging/maskRuns';
import { isPngComplete } from '../../services/import/containers/png';
import type { SkiaApi } from '../../types/skia';
import { loadSkia } from '../support/skia';

const sideArbitrary = fc.integer({ min: 1, max: 12 });
const maskArbitrary = fc
  .tuple(sideArbitrary, sideArbitrary)
  .chain(([width, height]) =>
    fc
      .uint8Array({ minLength: width * height, maxLength: width * height })
      .map((values) => ({ width, height, values })),
  );

let skia: SkiaApi;

beforeAll(async () => {
  skia = await loadSkia();
});

describe('encodeMaskPng', () => {
  it('stores the mask as the alpha channel that Skia decodes', () => {
    fc.assert(
      fc.property(maskArbitrary, (mask) => {
        const png = encodeMaskPng(skia, mask);

        const pixels = withDisposal((track) => readRgbaPixels(track(decodeImage(skia, png))));
        expect(pixels.filter((_, index) => index % 4 === 3)).toEqual(mask.values);
      }),
    );
  });

  it('writes a PNG that an independent decoder reads alike', async () => {
    await fc.assert(
      fc.asyncProperty(maskArbitrary, async (mask) => {
        const png = encodeMaskPng(skia, mask);

        const alpha = await sharp(png).extractChannel('alpha').raw().toBuffer();
        expect(new Uint8Array(alpha)).toEqual(mask.values);
      }),
    );
  });

  it('ends the file with an IEND chunk', () => {
    expect(isPngComplete(encodeMaskPng(skia, createMaskGrid({ width: 3, height: 2 })))).toBe(true);
  });
});
