import type { Services } from '../services/interfaces';
import type { Unit } from '../types/facts';
import { createCleanUpStore } from './cleanUpStore';
import { createRecordStores } from './createRecordStores';
import { createEntitlementStore } from './entitlementStore';
import { createExportChoiceStore } from './exportChoiceStore';
import { createFeedbackStore } from './feedbackStore';
import { createRatingStore } from './ratingStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services, defaultUnit: Unit) {
  const recordStores = createRecordStores(services, defaultUnit);
  return {
    ...recordStores,
    cleanUpStore: createCleanUpStore(services, recordStores.itemStore),
    entitlementStore: createEntitlementStore(services),
    exportChoiceStore: createExportChoiceStore(),
    feedbackStore: createFeedbackStore(),
    ratingStore: createRatingStore(services),
  };
}
