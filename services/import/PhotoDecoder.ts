import type { PhotoFormat } from '../../types/item';
import type { FilePath } from '../interfaces';

/** From 0 to 1. Exports re-encode the working copy, so its own loss must not be visible. */
export const WORKING_COPY_JPEG_QUALITY = 0.95;

export type WorkingCopyFormat = 'jpeg' | 'png';

export interface DecodeRequest {
  sourcePath: FilePath;
  sourceFormat: PhotoFormat;
  outputFormat: WorkingCopyFormat;
  /** In pixels. A smaller source is not enlarged. */
  maxLongEdge: number;
}

/** The system's image codecs, which read HEIC, downscale while decoding and run off the JS thread. */
export interface PhotoDecoder {
  /**
   * Returns an upright, downscaled copy, encoded in `outputFormat`. Its pixels are sRGB unless it
   * embeds an ICC profile that says otherwise.
   */
  createUprightCopy(request: DecodeRequest): Promise<Uint8Array>;
}
