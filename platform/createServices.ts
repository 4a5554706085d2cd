import AsyncStorage from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';

import { createSegmenter } from '../services/cutout/createSegmenter';
import type { Services } from '../services/interfaces';
import { createNativeBilling } from './billing';
import { createNativeFileStore } from './fileStore';
import { createNativeModelRuntime } from './modelRuntime';
import { createNativePhotoDecoder } from './photoDecoder';
import { createNativePhotoLibrary } from './photoLibrary';
import { createNativeRatingPrompter } from './ratingPrompter';
import { createNativeSharing } from './sharing';
import { createNativeSystemLinks } from './systemLinks';

export function createNativeServices(): Services {
  const fileStore = createNativeFileStore();
  return {
    skia: Skia,
    fileStore,
    keyValueStore: AsyncStorage,
    photoDecoder: createNativePhotoDecoder(fileStore),
    segmenter: createSegmenter({ skia: Skia, modelRuntime: createNativeModelRuntime() }),
    sharing: createNativeSharing(fileStore),
    photoLibrary: createNativePhotoLibrary(fileStore),
    systemLinks: createNativeSystemLinks(),
    billing: createNativeBilling(),
    ratingPrompter: createNativeRatingPrompter(),
  };
}
