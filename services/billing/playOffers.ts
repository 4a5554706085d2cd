import { minBy } from 'es-toolkit/array';

import type { BillingPeriod, OfferPhase, PlanId, Product } from '../../types/subscription';

interface PlayPricingPhase {
  formattedPrice: string;
  priceAmountMicros: number;
  /** An ISO 8601 period, such as `P1M` or `P4W2D`. */
  billingPeriod: string;
  /** 0 unless the phase recurs a finite number of times. */
  billingCycleCount: number;
}

/** A base plan, or an offer on it. Play returns only the offers that the user is eligible for. */
export interface PlayOffer {
  offerToken: string;
  /** In time order. The last phase is the regular price. */
  pricingPhases: PlayPricingPhase[];
}

export interface PlayProduct {
  productId: string;
  offers: PlayOffer[];
}

const PERIOD_PATTERN = /^P(?=\d)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

function parseBillingPeriod(billingPeriod: string): BillingPeriod {
  const match = PERIOD_PATTERN.exec(billingPeriod);
  if (!match) {
    throw new Error(`billingPeriod=${billingPeriod} is not an ISO 8601 period`);
  }
  const [years = 0, months = 0, weeks = 0, days = 0] = match
    .slice(1)
    .map((digits) => Number(digits ?? 0));
  if (days > 0) {
    return { unit: 'day', count: weeks * 7 + days };
  }
  if (weeks > 0) {
    return { unit: 'week', count: weeks };
  }
  return months > 0
    ? { unit: 'month', count: years * 12 + months }
    : { unit: 'year', count: years };
}

function convertPricingPhase(phase: PlayPricingPhase): OfferPhase {
  return {
    price: phase.priceAmountMicros === 0 ? undefined : phase.formattedPrice,
    period: parseBillingPeriod(phase.billingPeriod),
    cycleCount: Math.max(1, phase.billingCycleCount),
  };
}

function getFirstChargeMicros(offer: PlayOffer): number {
  return offer.pricingPhases[0]?.priceAmountMicros ?? Number.MAX_SAFE_INTEGER;
}

/** Returns the offer with the lowest first charge, which is the one both shown and bought. */
export function selectPlayOffer(product: PlayProduct): PlayOffer {
  const offer = minBy(product.offers, getFirstChargeMicros);
  if (!offer) {
    throw new Error(`productId=${product.productId} has no active base plan`);
  }
  return offer;
}

export function convertPlayProduct(product: PlayProduct, planId: PlanId): Product {
  const { pricingPhases } = selectPlayOffer(product);
  const regularPhase = pricingPhases.at(-1);
  if (!regularPhase) {
    throw new Error(`productId=${product.productId} has no pricing phase`);
  }
  return {
    planId,
    price: regularPhase.formattedPrice,
    offerPhases: pricingPhases.slice(0, -1).map(convertPricingPhase),
  };
}
