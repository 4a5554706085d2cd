import type { SkiaApi } from '../types/skia';
import { createChunk, getChunkData, joinChunks, listChunks } from '../utils/pngChunks';
import { withDisposal } from './disposal';
import { createGreyscaleImage } from './images';
import type { MaskGrid } from './maskRuns';
import { ImageFormat } from './skiaEnums';

const IHDR_COLOR_TYPE_OFFSET = 9;
const INDEXED_COLOR_TYPE = 3;
/** Palette entry `index` is white with an alpha of `index`. */
const PALETTE_COLORS = new Uint8Array(3 * 256).fill(255);
const PALETTE_ALPHAS = Uint8Array.from({ length: 256 }, (_, index) => index);

/**
 * Returns a white PNG whose alpha channel is `mask`. It is indexed, so that there is one byte per
 * pixel to compress instead of four. Skia writes no indexed PNG, but its 8-bit greyscale PNG has
 * the same pixel data and lacks only the palette.
 */
export function encodeMaskPng(skia: SkiaApi, mask: MaskGrid): Uint8Array {
  const greyscalePng = withDisposal((track) =>
    track(createGreyscaleImage(skia, mask)).encodeToBytes(ImageFormat.PNG),
  );
  const [headerChunk, ...otherChunks] = listChunks(greyscalePng);
  if (!headerChunk) {
    throw new Error(`encodeToBytes wrote no PNG chunks: width=${mask.width} height=${mask.height}`);
  }
  const header = getChunkData(headerChunk).slice();
  header[IHDR_COLOR_TYPE_OFFSET] = INDEXED_COLOR_TYPE;
  return joinChunks([
    createChunk('IHDR', header),
    createChunk('PLTE', PALETTE_COLORS),
    createChunk('tRNS', PALETTE_ALPHAS),
    ...otherChunks.filter((chunk) => ['IDAT', 'IEND'].includes(chunk.type)),
  ]);
}
