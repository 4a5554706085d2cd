import sharp, { type Sharp } from 'sharp';

import type { Point, Rect, Size } from '../../types/geometry';

/** Unpremultiplied RGBA. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export type Rgba = [red: number, green: number, blue: number, alpha: number];

export const OPAQUE_WHITE: Rgba = [255, 255, 255, 255];

/** Decodes with libvips, independently of Skia. */
export async function decodePixels(image: Uint8Array | Sharp): Promise<Pixels> {
  const pipeline = image instanceof Uint8Array ? sharp(image) : image;
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function getPixel({ data, width }: Pixels, { x, y }: Point): Rgba {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[offset]!, data[offset + 1]!, data[offset + 2]!, data[offset + 3]!];
}

/** The mean and the largest absolute difference of a channel, from 0 to 255. */
export function comparePixels(actual: Pixels, expected: Pixels): { mean: number; max: number } {
  if (actual.width !== expected.width || actual.height !== expected.height) {
    throw new Error(
      `actual is ${actual.width}x${actual.height}, expected ${expected.width}x${expected.height}`,
    );
  }
  let sum = 0;
  let max = 0;
  for (let index = 0; index < actual.data.length; index++) {
    const difference = Math.abs(actual.data[index]! - expected.data[index]!);
    sum += difference;
    max = Math.max(max, difference);
  }
  return { mean: sum / actual.data.length, max };
}

/** The bounding box of the pixels that satisfy `predicate`. Its size is 0 when none does. */
export function findPixelBounds(pixels: Pixels, predicate: (pixel: Rgba) => boolean): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let y = 0; y < pixels.height; y++) {
    for (let x = 0; x < pixels.width; x++) {
      if (predicate(getPixel(pixels, { x, y }))) {
        [left, top] = [Math.min(left, x), Math.min(top, y)];
        [right, bottom] = [Math.max(right, x + 1), Math.max(bottom, y + 1)];
      }
    }
  }
  return { x: left, y: top, width: Math.max(0, right - left), height: Math.max(0, bottom - top) };
}
