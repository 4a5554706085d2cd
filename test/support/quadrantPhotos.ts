import sharp, { type Sharp } from 'sharp';

/** sRGB colours of the top-left, top-right, bottom-left and bottom-right quadrants. */
export const QUADRANT_COLORS = [
  [220, 40, 50],
  [60, 180, 70],
  [40, 70, 200],
  [230, 200, 60],
];

/**
 * The quadrants as a 96×128 HEIC like an iPhone's: stored sideways, in Display P3, with a location.
 * It is a file because no dependency can encode HEVC.
 */
export const QUADRANT_HEIC_PATH = 'test/fixtures/quadrants.heic';

export function createQuadrantPhoto(width = 96, height = 128): Sharp {
  const pixels = Uint8Array.from(QUADRANT_COLORS.flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/**
 * Returns the largest channel difference from `QUADRANT_COLORS`, from 0 to 255. It reads the stored
 * pixel values, applying neither a colour profile nor an orientation.
 */
export async function measureQuadrantError(image: Uint8Array): Promise<number> {
  const pixels = await sharp(image, { ignoreIcc: true })
    .resize(2, 2, { fit: 'fill', kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return Math.max(
    ...QUADRANT_COLORS.flat().map((value, index) => Math.abs(value - pixels[index]!)),
  );
}
