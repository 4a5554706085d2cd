import { expect, test, vi } from 'vitest';

import {
  createAppStoreBilling,
  type StoreKitModule,
  type StoreKitProduct,
} from '../../services/billing/appStoreBilling';
import { getProductId, PRODUCT_IDS } from '../../services/billing/productIds';
import { describeCharges } from '../../utils/offerText';

const FREE_WEEK = {
  displayPrice: '0,00 €',
  isFreeTrial: true,
  periodUnit: 'week',
  periodValue: 1,
  periodCount: 1,
} as const;

function createBilling(overrides: Partial<StoreKitModule>) {
  return createAppStoreBilling({
    getProducts: async () => [],
    purchase: async () => ({ status: 'cancelled' }),
    getCurrentEntitlements: async () => [],
    syncTransactions: async () => true,
    addListener: () => ({ remove: () => {} }),
    ...overrides,
  });
}

async function describeMonthlyCharges(overrides: Partial<StoreKitProduct>): Promise<string> {
  const storeProducts = PRODUCT_IDS.map((productId) => ({
    productId,
    displayPrice: '4,99 €',
    isEligibleForIntroOffer: true,
    ...overrides,
  }));
  const [monthlyProduct] = await createBilling({
    getProducts: async () => storeProducts,
  }).getProducts();
  return describeCharges(monthlyProduct!);
}

test('an eligible seller is shown the free trial and the localised price', async () => {
  expect(await describeMonthlyCharges({ introductoryOffer: FREE_WEEK })).toBe(
    '1 week free, then 4,99 € a month.\nRenews until you cancel.',
  );
});

test('an ineligible seller is not shown the offer', async () => {
  expect(
    await describeMonthlyCharges({ introductoryOffer: FREE_WEEK, isEligibleForIntroOffer: false }),
  ).toBe('4,99 € a month.\nRenews until you cancel.');
});

test.each([
  { periodValue: 3, periodCount: 1, expected: '1,99 € for 3 months, then' },
  { periodValue: 1, periodCount: 3, expected: '1,99 € a month for 3 months, then' },
  { periodValue: 2, periodCount: 3, expected: '1,99 € every 2 months for 6 months, then' },
])('a paid offer reads $expected', async ({ expected, ...period }) => {
  const charges = await describeMonthlyCharges({
    introductoryOffer: {
      displayPrice: '1,99 €',
      isFreeTrial: false,
      periodUnit: 'month',
      ...period,
    },
  });
  expect(charges).toContain(expected);
});

test('a product that the store omits is a failure that names its id', async () => {
  await expect(createBilling({}).getProducts()).rejects.toThrow(getProductId('monthly'));
});

test('a purchase grants its plan before the current entitlements list it', async () => {
  const billing = createBilling({
    purchase: async (productId) => ({
      status: 'success',
      transaction: { productId, expirationTimestampMs: Date.UTC(2030, 0, 1) },
    }),
  });
  expect(await billing.purchase('yearly')).toEqual({
    status: 'completed',
    entitlement: { isPro: true, plan: 'yearly', expiresAt: '2030-01-01T00:00:00.000Z' },
  });
});

test.each(['pending', 'cancelled'] as const)('a %s purchase grants nothing', async (status) => {
  const billing = createBilling({ purchase: async () => ({ status }) });
  expect(await billing.purchase('monthly')).toEqual({ status });
});

test('a subscription in its grace period is active after its expiry date', async () => {
  const transaction = { productId: getProductId('monthly'), expirationTimestampMs: 1000 };
  const billing = createBilling({ getCurrentEntitlements: async () => [transaction] });
  expect(await billing.getEntitlement()).toMatchObject({ isPro: true, plan: 'monthly' });
});

test('an unknown product grants nothing', async () => {
  const billing = createBilling({ getCurrentEntitlements: async () => [{ productId: 'other' }] });
  expect(await billing.getEntitlement()).toEqual({ isPro: false });
});

test('reading the entitlement never prompts for a sign-in', async () => {
  const syncTransactions = vi.fn();
  await createBilling({ syncTransactions }).getEntitlement();
  expect(syncTransactions).not.toHaveBeenCalled();
});

test('dismissing the sign-in prompt cancels a restore', async () => {
  const billing = createBilling({ syncTransactions: async () => false });
  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});
