import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PurchaseResult, RestoreResult } from '../services/billing/Billing';
import type { Services } from '../services/interfaces';
import { createStoredValue } from '../services/records/storedValue';
import { AppError } from '../types/errors';
import { entitlementSchema, type Entitlement, type PlanId } from '../types/subscription';
import { ignoreError } from '../utils/ignoreError';

interface EntitlementState {
  entitlement: Entitlement;
  /** What the seller was doing when the Paywall opened. It runs once they have subscribed. */
  deferredAction: (() => void) | undefined;
  setDeferredAction(action: (() => void) | undefined): void;
  /** Reads the cached entitlement. Later calls wait for the first one. */
  loadEntitlement(): Promise<void>;
  /** Asks the app store. A failure keeps the cached entitlement, so `isPro` persists offline. */
  refreshEntitlement(): Promise<void>;
  /** Rejects with the `AppError` code `storeUnavailable`. */
  purchasePlan(planId: PlanId): Promise<PurchaseResult>;
  /** Rejects with the `AppError` code `storeUnavailable`. */
  restorePurchases(): Promise<RestoreResult>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({
  billing,
  keyValueStore,
}: Pick<Services, 'billing' | 'keyValueStore'>): EntitlementStore {
  const cache = createStoredValue(keyValueStore, 'entitlement', entitlementSchema);
  let loadPromise: Promise<void> | undefined;
  let purchasePromise: Promise<PurchaseResult> | undefined;
  let latestRequestId = 0;

  return createStore<EntitlementState>((set, get) => {
    async function readCache(): Promise<void> {
      const cachedEntitlement = await cache.read().catch(ignoreError);
      set({ entitlement: cachedEntitlement ?? get().entitlement });
    }

    async function applyEntitlement(entitlement: Entitlement): Promise<void> {
      set({ entitlement });
      // The next refresh writes the cache again.
      await cache.write(entitlement).catch(ignoreError);
    }

    async function runTransaction<Result extends PurchaseResult>(
      startTransaction: () => Promise<Result>,
    ): Promise<Result> {
      await get().loadEntitlement();
      const result = await startTransaction().catch((cause: unknown) => {
        throw new AppError('storeUnavailable', { cause });
      });
      if (result.status === 'completed') {
        // Invalidates a refresh in flight, whose answer may predate the transaction.
        latestRequestId += 1;
        await applyEntitlement(result.entitlement);
      }
      return result;
    }

    return {
      entitlement: { isPro: false },
      deferredAction: undefined,
      setDeferredAction: (deferredAction) => set({ deferredAction }),

      loadEntitlement() {
        loadPromise ??= readCache();
        return loadPromise;
      },

      async refreshEntitlement() {
        await get().loadEntitlement();
        latestRequestId += 1;
        const requestId = latestRequestId;
        const entitlement = await billing.getEntitlement().catch(ignoreError);
        if (entitlement && requestId === latestRequestId) {
          await applyEntitlement(entitlement);
        }
      },

      purchasePlan(planId) {
        // A purchase cannot be aborted, so a second call joins it instead of buying twice.
        purchasePromise ??= runTransaction(() => billing.purchase(planId)).finally(() => {
          purchasePromise = undefined;
        });
        return purchasePromise;
      },

      restorePurchases: () => runTransaction(() => billing.restore()),
    };
  });
}
