import { Skia } from '@shopify/react-native-skia';

import { createSegmenter } from '../services/cutout/createSegmenter';
import type { Segmenter, Services } from '../services/interfaces';
import { createBrowserFileStore } from './adapters/fileStore';
import { createBrowserKeyValueStore } from './adapters/keyValueStore';
import { createBrowserModelRuntime } from './adapters/modelRuntime';
import { createBrowserPhotoDecoder } from './adapters/photoDecoder';
import { createBrowserPhotoLibrary } from './adapters/photoLibrary';
import { createBrowserSharing } from './adapters/sharing';
import { type DevSwitches, devSwitchStore } from './devSwitches';
import { createStandInBilling } from './standIns/billing';
import { createRecordingRatingPrompter } from './standIns/ratingPrompter';
import { createFixedMaskSegmenter, createThrowingSegmenter } from './standIns/segmenters';
import { createRecordingSystemLinks } from './standIns/systemLinks';

function createSwitchableSegmenter(): Segmenter {
  const segmenters: Record<DevSwitches['segmenter'], Segmenter> = {
    model: createSegmenter({ skia: Skia, modelRuntime: createBrowserModelRuntime() }),
    fixedMask: createFixedMaskSegmenter(Skia),
    throwing: createThrowingSegmenter(),
  };
  return {
    segment: (imageUri) => segmenters[devSwitchStore.getState().segmenter].segment(imageUri),
  };
}

export function createBrowserServices(): Services {
  const fileStore = createBrowserFileStore();
  return {
    skia: Skia,
    fileStore,
    keyValueStore: createBrowserKeyValueStore(),
    photoDecoder: createBrowserPhotoDecoder(fileStore),
    segmenter: createSwitchableSegmenter(),
    sharing: createBrowserSharing(fileStore),
    photoLibrary: createBrowserPhotoLibrary(fileStore),
    systemLinks: createRecordingSystemLinks(),
    billing: createStandInBilling(),
    ratingPrompter: createRecordingRatingPrompter(),
  };
}
