import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { withAsyncDisposal } from '../../imaging/disposal';
import { decodeImage } from '../../imaging/images';
import { refineMask } from '../../imaging/maskRefinement';
import { type MaskGrid, OPAQUE, TRANSPARENT } from '../../imaging/maskRuns';
import type { Size } from '../../types/geometry';
import { loadSkia } from '../support/skia';

const GRID_SIZE = { width: 64, height: 64 };
const RADIUS = 50;

/**
 * Draws the SVG `shape` in blue on brown. The prediction has the grid's steps, and is
 * `predictedValue` inside the shape.
 */
async function refineShape(
  shape: string,
  { width, height }: Size,
  predictedValue = OPAQUE,
): Promise<MaskGrid> {
  const svg = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="#27457a">
       ${shape}
     </svg>`,
  );
  const png = await sharp(svg).flatten({ background: '#c9a77c' }).png().toBuffer();
  const resizeToGrid = (image: Buffer) => sharp(image).resize({ ...GRID_SIZE, fit: 'fill' });
  const gridPixels = await resizeToGrid(png).ensureAlpha().raw().toBuffer();
  const coverage = await resizeToGrid(svg).extractChannel('alpha').raw().toBuffer();
  const values = Uint8Array.from(coverage, (value) => (value > 127 ? OPAQUE : TRANSPARENT));
  const selection = { ...GRID_SIZE, values };
  const prediction = {
    ...GRID_SIZE,
    values: values.map((value) => Math.min(value, predictedValue)),
  };

  const skia = await loadSkia();
  return withAsyncDisposal((track) => {
    const photo = track(decodeImage(skia, png));
    const input = { photo, gridPixels, prediction, selection };
    return refineMask(skia, input, { width, height });
  });
}

describe.each([
  { width: 192, height: 256 },
  { width: 256, height: 145 },
])('refineMask at $width x $height', ({ width, height }) => {
  let mask: MaskGrid;

  beforeAll(async () => {
    mask = await refineShape(`<circle cx="50%" cy="50%" r="${RADIUS}"/>`, { width, height });
  });

  /** Negative inside the disc. */
  function getEdgeDistance(index: number): number {
    const x = (index % width) + 0.5 - width / 2;
    const y = Math.floor(index / width) + 0.5 - height / 2;
    return Math.hypot(x, y) - RADIUS;
  }

  it("is opaque everywhere more than 3 px inside the photo's edge", () => {
    const interior = mask.values.filter((_, index) => getEdgeDistance(index) < -3);

    expect(new Set(interior)).toEqual(new Set([OPAQUE]));
  });

  it("is transparent everywhere more than 1.5 px outside the photo's edge", () => {
    const exterior = mask.values.filter((_, index) => getEdgeDistance(index) > 1.5);

    expect(new Set(exterior)).toEqual(new Set([TRANSPARENT]));
  });
});

describe('refineMask at four pixels per cell', () => {
  const size = { width: 256, height: 256 };
  const middleRowOffset = 128 * size.width;

  it('keeps a two-cell strap opaque when the model is uncertain of it', async () => {
    const mask = await refineShape('<rect x="100" width="8" height="256"/>', size, 215);

    expect(mask.values[middleRowOffset + 104]).toBe(OPAQUE);
  });

  it('removes a one-cell strip of backdrop at the border of the frame', async () => {
    const mask = await refineShape('<rect x="4" width="100" height="256"/>', size);

    expect(mask.values[middleRowOffset + 1]).toBe(TRANSPARENT);
  });
});
