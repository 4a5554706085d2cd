import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { withAsyncDisposal } from '../../imaging/disposal';
import { decodeImage } from '../../imaging/images';
import { refineMask } from '../../imaging/maskRefinement';
import { type MaskGrid, OPAQUE, TRANSPARENT } from '../../imaging/maskRuns';
import { loadSkia } from '../support/skia';

const GRID_SIZE = { width: 64, height: 64 };
const RADIUS = 50;

/** A blue disc on a brown backdrop, with a prediction that has the grid's steps. */
async function refineDisc(width: number, height: number): Promise<MaskGrid> {
  const disc = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
       <circle cx="50%" cy="50%" r="${RADIUS}" fill="#27457a"/>
     </svg>`,
  );
  const png = await sharp(disc).flatten({ background: '#c9a77c' }).png().toBuffer();
  const resizeToGrid = (image: Buffer) => sharp(image).resize({ ...GRID_SIZE, fit: 'fill' });
  const gridPixels = await resizeToGrid(png).ensureAlpha().raw().toBuffer();
  const coverage = await resizeToGrid(disc).extractChannel('alpha').raw().toBuffer();
  const values = Uint8Array.from(coverage, (value) => (value > 127 ? OPAQUE : TRANSPARENT));
  const selection = { ...GRID_SIZE, values };

  const skia = await loadSkia();
  return withAsyncDisposal((track) => {
    const photo = track(decodeImage(skia, png));
    const input = { photo, gridPixels, prediction: selection, selection };
    return refineMask(skia, input, { width, height });
  });
}

describe.each([
  { width: 192, height: 256 },
  { width: 256, height: 145 },
])('refineMask at $width x $height', ({ width, height }) => {
  let mask: MaskGrid;

  beforeAll(async () => {
    mask = await refineDisc(width, height);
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
