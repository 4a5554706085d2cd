import { APP_STORE_SUBSCRIPTIONS_URL } from '../../constants/storeUrls';
import {
  PLAN_IDS,
  type BillingPeriod,
  type Entitlement,
  type OfferPhase,
} from '../../types/subscription';
import type { Billing } from './Billing';
import { findPlanId, getPlanProduct, getProductId, PRODUCT_IDS } from './productIds';

export interface StoreKitProduct {
  productId: string;
  displayPrice: string;
  isEligibleForIntroOffer: boolean;
  /** StoreKit returns the offer to ineligible customers too. */
  introductoryOffer?: {
    displayPrice: string;
    isFreeTrial: boolean;
    periodUnit: BillingPeriod['unit'];
    periodValue: number;
    periodCount: number;
  };
}

interface StoreKitTransaction {
  productId: string;
  expirationTimestampMs?: number;
}

type StoreKitPurchaseResult =
  { status: 'success'; transaction: StoreKitTransaction } | { status: 'pending' | 'cancelled' };

/** The iOS side of modules/store-billing. It returns verified transactions only. */
export interface StoreKitModule {
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  purchase(productId: string): Promise<StoreKitPurchaseResult>;
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  /** Prompts for an App Store sign-in. Resolves to false when the prompt is dismissed. */
  syncTransactions(): Promise<boolean>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

function getOfferPhases(product: StoreKitProduct): OfferPhase[] {
  const offer = product.introductoryOffer;
  if (!offer || !product.isEligibleForIntroOffer) {
    return [];
  }
  return [
    {
      price: offer.isFreeTrial ? undefined : offer.displayPrice,
      period: { unit: offer.periodUnit, count: offer.periodValue },
      cycleCount: offer.periodCount,
    },
  ];
}

function deriveEntitlement(transactions: StoreKitTransaction[]): Entitlement {
  const transaction = transactions.find(({ productId }) => PRODUCT_IDS.includes(productId));
  if (!transaction) {
    return { isPro: false };
  }
  const { productId, expirationTimestampMs } = transaction;
  return {
    isPro: true,
    plan: findPlanId([productId]),
    expiresAt: expirationTimestampMs ? new Date(expirationTimestampMs).toISOString() : undefined,
  };
}

export function createAppStoreBilling(storeKit: StoreKitModule): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    return deriveEntitlement(await storeKit.getCurrentEntitlements());
  }

  return {
    manageSubscriptionUrl: APP_STORE_SUBSCRIPTIONS_URL,
    getEntitlement,

    async getProducts() {
      const products = await storeKit.getProducts(PRODUCT_IDS);
      return PLAN_IDS.map((planId) => {
        const product = getPlanProduct(products, planId);
        return { planId, price: product.displayPrice, offerPhases: getOfferPhases(product) };
      });
    },

    async purchase(planId) {
      const result = await storeKit.purchase(getProductId(planId));
      return result.status === 'success'
        ? { status: 'completed', entitlement: deriveEntitlement([result.transaction]) }
        : { status: result.status };
    },

    async restore() {
      const isSynced = await storeKit.syncTransactions();
      return isSynced
        ? { status: 'completed', entitlement: await getEntitlement() }
        : { status: 'cancelled' };
    },

    addChangeListener(listener) {
      const subscription = storeKit.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
