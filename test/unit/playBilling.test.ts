import { expect, test, vi } from 'vitest';

import {
  createPlayBilling,
  type PlayBillingModule,
  type PlayPurchase,
} from '../../services/billing/playBilling';
import { convertPlayProduct, type PlayOffer } from '../../services/billing/playOffers';
import { getProductId } from '../../services/billing/productIds';
import { describeOffer } from '../../utils/offerText';

const BASE_PLAN: PlayOffer = {
  offerToken: 'base',
  pricingPhases: [
    {
      formattedPrice: '£4.49',
      priceAmountMicros: 4_490_000,
      billingPeriod: 'P1M',
      billingCycleCount: 0,
    },
  ],
};

function createTrialOffer(billingPeriod: string): PlayOffer {
  const trialPhase = {
    formattedPrice: 'Free',
    priceAmountMicros: 0,
    billingPeriod,
    billingCycleCount: 1,
  };
  return { offerToken: 'trial', pricingPhases: [trialPhase, ...BASE_PLAN.pricingPhases] };
}

function createPurchase(overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: [getProductId('monthly')],
    purchaseToken: 'purchase-token',
    state: 'purchased',
    isAcknowledged: false,
    isSuspended: false,
    ...overrides,
  };
}

function createFixture(ownedPurchases: PlayPurchase[] = []) {
  const offers = [BASE_PLAN, createTrialOffer('P1W')];
  const play = vi.mockObject<PlayBillingModule>(
    {
      queryProducts: async (productIds) => productIds.map((productId) => ({ productId, offers })),
      launchBillingFlow: async () => ({ status: 'ok', purchases: [createPurchase()] }),
      queryPurchases: async () => ownedPurchases,
      acknowledgePurchase: async () => {},
      addListener: () => ({ remove: () => {} }),
    },
    { spy: true },
  );
  return { play, billing: createPlayBilling(play) };
}

const MONTHLY_RESULT = { status: 'completed', entitlement: { isPro: true, plan: 'monthly' } };

test('the last pricing phase is the regular price', async () => {
  const [monthlyProduct] = await createFixture().billing.getProducts();
  expect(monthlyProduct).toMatchObject({ planId: 'monthly', price: '£4.49' });
});

test.each([
  ['P3D', '3 days free'],
  ['P1W', '1 week free'],
  ['P4W2D', '30 days free'],
  ['P2M', '2 months free'],
  ['P1Y', '1 year free'],
])('a trial of %s reads "%s"', (billingPeriod, expectedText) => {
  const playProduct = { productId: 'id', offers: [BASE_PLAN, createTrialOffer(billingPeriod)] };
  expect(describeOffer(convertPlayProduct(playProduct, 'monthly'))).toBe(expectedText);
});

test('a purchase uses the token of the offer that is shown', async () => {
  const { play, billing } = createFixture();
  await billing.purchase('monthly');
  expect(play.launchBillingFlow).toHaveBeenCalledWith(getProductId('monthly'), 'trial');
});

test('a completed purchase is granted and acknowledged', async () => {
  const { play, billing } = createFixture();
  expect(await billing.purchase('monthly')).toEqual(MONTHLY_RESULT);
  expect(play.acknowledgePurchase).toHaveBeenCalledExactlyOnceWith('purchase-token');
});

test('a pending purchase is neither granted nor acknowledged', async () => {
  const { play, billing } = createFixture();
  const purchases = [createPurchase({ state: 'pending' })];
  play.launchBillingFlow.mockResolvedValue({ status: 'ok', purchases });
  expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
  expect(play.acknowledgePurchase).not.toHaveBeenCalled();
});

test('backing out of the billing flow is no error', async () => {
  const { play, billing } = createFixture();
  play.launchBillingFlow.mockResolvedValue({ status: 'cancelled' });
  expect(await billing.purchase('monthly')).toEqual({ status: 'cancelled' });
});

test('a product that is already owned is granted from a fresh query', async () => {
  const { play, billing } = createFixture([createPurchase()]);
  play.queryPurchases.mockResolvedValueOnce([]);
  play.launchBillingFlow.mockResolvedValue({ status: 'alreadyOwned' });
  expect(await billing.purchase('monthly')).toEqual(MONTHLY_RESULT);
});

test('a subscriber is not sold the other plan', async () => {
  const { play, billing } = createFixture([createPurchase()]);
  await billing.purchase('yearly');
  expect(play.launchBillingFlow).not.toHaveBeenCalled();
});

test('reading the entitlement acknowledges only unacknowledged purchases', async () => {
  const { play, billing } = createFixture([
    createPurchase({ purchaseToken: 'old', isAcknowledged: true }),
    createPurchase({ purchaseToken: 'new' }),
  ]);
  await billing.getEntitlement();
  expect(play.acknowledgePurchase).toHaveBeenCalledExactlyOnceWith('new');
});

test('a failed acknowledgement does not withhold the subscription', async () => {
  const { play, billing } = createFixture([createPurchase()]);
  play.acknowledgePurchase.mockRejectedValue(new Error('NETWORK_ERROR'));
  expect(await billing.getEntitlement()).toEqual({ isPro: true, plan: 'monthly' });
});

test('a suspended subscription grants nothing', async () => {
  const { billing } = createFixture([createPurchase({ isSuspended: true })]);
  expect(await billing.getEntitlement()).toEqual({ isPro: false });
});

test('an offline restore fails instead of reporting no subscription', async () => {
  const { play, billing } = createFixture();
  play.queryProducts.mockRejectedValue(new Error('NETWORK_ERROR'));
  await expect(billing.restore()).rejects.toThrow('NETWORK_ERROR');
});
