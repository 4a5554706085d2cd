import { i18n } from '../locales/i18n';
import type { OfferPhase, Product } from '../types/subscription';

function describeOfferPhase({ price, period, cycleCount }: OfferPhase): string {
  const duration = i18n.t(`billing.duration.${period.unit}`, { count: period.count * cycleCount });
  if (price === undefined) {
    return i18n.t('billing.offer.free', { duration });
  }
  if (cycleCount === 1) {
    return i18n.t('billing.offer.payOnce', { price, duration });
  }
  const frequency = i18n.t(`billing.frequency.${period.unit}`, { count: period.count });
  return i18n.t('billing.offer.payEachPeriod', { price, frequency, duration });
}

/** Returns an empty string for a product with no offer. */
export function describeOffer(product: Product): string {
  return product.offerPhases.map(describeOfferPhase).join(i18n.t('billing.offer.separator'));
}

export function describeRegularPrice({ planId, price }: Product): string {
  return i18n.t(`billing.plans.${planId}.price`, { price });
}

/** Everything that will be charged, in order, as both stores require beside the buy button. */
export function describeCharges(product: Product): string {
  const prices = [describeOffer(product), describeRegularPrice(product)]
    .filter(Boolean)
    .join(i18n.t('billing.offer.separator'));
  return i18n.t('billing.priceSummary', { prices });
}
