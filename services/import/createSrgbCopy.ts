import { isSrgb, parseColorProfile } from '../../imaging/colorProfile';
import { convertToSrgb } from '../../imaging/convertToSrgb';
import { withAsyncDisposal } from '../../imaging/disposal';
import { decodeImage } from '../../imaging/images';
import { ImageFormat } from '../../imaging/skiaEnums';
import { AppError } from '../../types/errors';
import { yieldToEventLoop } from '../../utils/scheduling';
import type { Services } from '../interfaces';
import { extractJpegProfile } from './containers/jpeg';
import { extractPngProfile } from './containers/png';
import { type DecodeRequest, WORKING_COPY_JPEG_QUALITY } from './PhotoDecoder';

const OUTPUT_FORMATS = {
  jpeg: { extractProfile: extractJpegProfile, skiaFormat: ImageFormat.JPEG },
  png: { extractProfile: extractPngProfile, skiaFormat: ImageFormat.PNG },
};

/**
 * Returns an upright, downscaled, encoded sRGB copy. Some decoders convert colours and some do not,
 * so the profile is read from the decoder's output, never from the source: that converts once.
 */
export async function createSrgbCopy(
  { skia, photoDecoder }: Pick<Services, 'skia' | 'photoDecoder'>,
  request: DecodeRequest,
): Promise<Uint8Array> {
  const uprightCopy = await photoDecoder.createUprightCopy(request).catch((cause: unknown) => {
    const code = request.sourceFormat === 'heic' ? 'heicUndecodable' : 'damagedPhoto';
    throw cause instanceof AppError ? cause : new AppError(code, { cause });
  });

  const { extractProfile, skiaFormat } = OUTPUT_FORMATS[request.outputFormat];
  const extraction = extractProfile(uprightCopy);
  const profile = extraction && parseColorProfile(extraction.iccProfile);
  if (!profile || isSrgb(profile)) {
    return uprightCopy;
  }

  return withAsyncDisposal(async (track) => {
    const untaggedImage = track(decodeImage(skia, extraction.untaggedImage));
    const srgbImage = track(convertToSrgb(skia, untaggedImage, profile));
    await yieldToEventLoop();
    return srgbImage.encodeToBytes(skiaFormat, WORKING_COPY_JPEG_QUALITY * 100);
  });
}
