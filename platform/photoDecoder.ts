import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { getSupersamplingFactor, planDownscaleSteps } from '../imaging/downscaleSteps';
import {
  type PhotoDecoder,
  WORKING_COPY_JPEG_QUALITY,
  type WorkingCopyFormat,
} from '../services/import/PhotoDecoder';
import type { FileStore } from '../services/interfaces';
import { AppError } from '../types/errors';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function encodeImage(image: ImageRef, format: WorkingCopyFormat): Promise<Uint8Array> {
  const { uri } = await image
    .saveAsync({ format: SAVE_FORMATS[format], compress: WORKING_COPY_JPEG_QUALITY })
    .catch((cause: unknown) => {
      throw new AppError('writeFailed', { cause });
    });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Neither library converts to sRGB; `UIImage` and `Bitmap` embed their profile when they encode. */
export function createNativePhotoDecoder(fileStore: FileStore): PhotoDecoder {
  return {
    async createUprightCopy({ sourcePath, outputFormat, maxLongEdge }) {
      const uri = await fileStore.getUri(sourcePath);
      // Glide resizes bilinearly, so on Android it stops early and the planned steps finish.
      const factor = Platform.OS === 'android' ? getSupersamplingFactor(maxLongEdge) : 1;
      const maxSize = { maxWidth: maxLongEdge * factor, maxHeight: maxLongEdge * factor };
      const sharedObjects: { release(): void }[] = [];
      try {
        // The manipulator decodes a URI at full size, which takes 800 MB for 200 megapixels.
        const decodedImage = await Image.loadAsync({ uri }, maxSize);
        sharedObjects.push(decodedImage);
        // On iOS this applies the orientation. On Android, Glide applied it while decoding.
        const context = ImageManipulator.manipulate(decodedImage);
        sharedObjects.push(context);
        for (const size of planDownscaleSteps(decodedImage, maxLongEdge)) {
          context.resize(size);
        }
        const uprightImage = await context.renderAsync();
        sharedObjects.push(uprightImage);
        return await encodeImage(uprightImage, outputFormat);
      } finally {
        sharedObjects.forEach((sharedObject) => sharedObject.release());
        // `loadAsync` has no cache option and keeps a copy on disk, which would outlive a delete.
        await Image.clearDiskCache();
      }
    },
  };
}
