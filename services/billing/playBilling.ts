import { PLAY_SUBSCRIPTIONS_URL } from '../../constants/storeUrls';
import { PLAN_IDS, type Entitlement } from '../../types/subscription';
import type { Billing, PurchaseResult } from './Billing';
import { convertPlayProduct, selectPlayOffer, type PlayProduct } from './playOffers';
import { findPlanId, getPlanProduct, PRODUCT_IDS } from './productIds';

export interface PlayPurchase {
  productIds: string[];
  purchaseToken: string;
  state: 'purchased' | 'pending' | 'unspecified';
  isAcknowledged: boolean;
  /** True while the subscription is paused or on hold. */
  isSuspended: boolean;
}

type PlayBillingFlowResult =
  { status: 'ok'; purchases: PlayPurchase[] } | { status: 'cancelled' | 'alreadyOwned' };

/** The Android side of modules/store-billing. */
export interface PlayBillingModule {
  queryProducts(productIds: string[]): Promise<PlayProduct[]>;
  /** `offerToken` must come from the latest `queryProducts` call. */
  launchBillingFlow(productId: string, offerToken: string): Promise<PlayBillingFlowResult>;
  queryPurchases(): Promise<PlayPurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

function deriveEntitlement(purchases: PlayPurchase[]): Entitlement {
  const activeProductIds = purchases
    .filter(({ state, isSuspended }) => state === 'purchased' && !isSuspended)
    .flatMap(({ productIds }) => productIds);
  const plan = findPlanId(activeProductIds);
  return plan ? { isPro: true, plan } : { isPro: false };
}

/** Returns undefined when `purchases` holds neither an active nor a pending subscription. */
function derivePurchaseResult(purchases: PlayPurchase[]): PurchaseResult | undefined {
  const entitlement = deriveEntitlement(purchases);
  if (entitlement.isPro) {
    return { status: 'completed', entitlement };
  }
  return purchases.some(({ state }) => state === 'pending') ? { status: 'pending' } : undefined;
}

export function createPlayBilling(play: PlayBillingModule): Billing {
  /**
   * Play refunds a purchase that is not acknowledged within three days. A failure does not withhold
   * what was paid for, because the next start or resume acknowledges again.
   */
  async function acknowledgePurchases(purchases: PlayPurchase[]): Promise<PlayPurchase[]> {
    await Promise.allSettled(
      purchases
        .filter(({ state, isAcknowledged }) => state === 'purchased' && !isAcknowledged)
        .map(({ purchaseToken }) => play.acknowledgePurchase(purchaseToken)),
    );
    return purchases;
  }

  async function syncPurchases(): Promise<PlayPurchase[]> {
    return acknowledgePurchases(await play.queryPurchases());
  }

  async function getEntitlement(): Promise<Entitlement> {
    return deriveEntitlement(await syncPurchases());
  }

  return {
    manageSubscriptionUrl: PLAY_SUBSCRIPTIONS_URL,
    getEntitlement,

    async getProducts() {
      const products = await play.queryProducts(PRODUCT_IDS);
      return PLAN_IDS.map((planId) => convertPlayProduct(getPlanProduct(products, planId), planId));
    },

    async purchase(planId) {
      // The plans are separate Play products, so Play itself would sell a subscriber the second.
      const existingResult = derivePurchaseResult(await syncPurchases());
      if (existingResult) {
        return existingResult;
      }

      const product = getPlanProduct(await play.queryProducts(PRODUCT_IDS), planId);
      const { offerToken } = selectPlayOffer(product);
      const flowResult = await play.launchBillingFlow(product.productId, offerToken);
      if (flowResult.status === 'cancelled') {
        return { status: 'cancelled' };
      }

      const purchases =
        flowResult.status === 'ok'
          ? await acknowledgePurchases(flowResult.purchases)
          : await syncPurchases();
      const result = derivePurchaseResult(purchases);
      if (!result) {
        throw new Error(`No active or pending purchase after status=${flowResult.status}`);
      }
      return result;
    },

    async restore() {
      const entitlement = await getEntitlement();
      if (!entitlement.isPro) {
        // Offline, Play answers `queryPurchases` from its cache. This call rejects instead, so that
        // an unreachable store is not reported as "no subscription".
        await play.queryProducts(PRODUCT_IDS);
      }
      return { status: 'completed', entitlement };
    },

    addChangeListener(listener) {
      const subscription = play.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
