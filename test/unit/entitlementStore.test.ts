import { expect, test, vi } from 'vitest';

import type { Billing } from '../../services/billing/Billing';
import { createEntitlementStore } from '../../stores/entitlementStore';
import type { Entitlement } from '../../types/subscription';
import { createMemoryKeyValueStore } from '../support/memoryStorage';

const FREE: Entitlement = { isPro: false };
const PRO: Entitlement = { isPro: true, plan: 'monthly' };

function createFixture(keyValueStore = createMemoryKeyValueStore()) {
  const billing = vi.mockObject<Billing>(
    {
      manageSubscriptionUrl: '',
      getProducts: async () => [],
      purchase: async () => ({ status: 'completed', entitlement: PRO }),
      restore: async () => ({ status: 'completed', entitlement: PRO }),
      getEntitlement: async () => FREE,
      addChangeListener: () => () => {},
    },
    { spy: true },
  );
  const { getState } = createEntitlementStore({ billing, keyValueStore });
  return { billing, keyValueStore, getState };
}

async function createSubscribedFixture() {
  const fixture = createFixture();
  await fixture.getState().purchasePlan('monthly');
  return fixture;
}

test('isPro persists after a restart while the store is unreachable', async () => {
  const { keyValueStore } = await createSubscribedFixture();
  const { billing, getState } = createFixture(keyValueStore);
  billing.getEntitlement.mockRejectedValue(new Error('offline'));
  await getState().refreshEntitlement();
  expect(getState().entitlement).toEqual(PRO);
});

test('a refresh ends a lapsed subscription', async () => {
  const { getState } = await createSubscribedFixture();
  await getState().refreshEntitlement();
  expect(getState().entitlement).toEqual(FREE);
});

test('a failed restore rejects with storeUnavailable and changes nothing', async () => {
  const { billing, getState } = await createSubscribedFixture();
  billing.restore.mockRejectedValue(new Error('offline'));
  await expect(getState().restorePurchases()).rejects.toMatchObject({ code: 'storeUnavailable' });
  expect(getState().entitlement).toEqual(PRO);
});

test('a refresh that started before a purchase does not undo it', async () => {
  const { billing, getState } = createFixture();
  billing.getEntitlement.mockImplementation(async () => {
    await getState().purchasePlan('monthly');
    return FREE;
  });
  await getState().refreshEntitlement();
  expect(getState().entitlement).toEqual(PRO);
});

test('a second purchase joins the one in flight', async () => {
  const { billing, getState } = createFixture();
  await Promise.all([getState().purchasePlan('monthly'), getState().purchasePlan('yearly')]);
  expect(billing.purchase).toHaveBeenCalledExactlyOnceWith('monthly');
});

test('a purchase can be retried after a failure', async () => {
  const { billing, getState } = createFixture();
  billing.purchase.mockRejectedValueOnce(new Error('offline'));
  await expect(getState().purchasePlan('monthly')).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
  await getState().purchasePlan('monthly');
  expect(getState().entitlement).toEqual(PRO);
});

test('a purchase is granted when the cache cannot be written', async () => {
  const { keyValueStore, getState } = createFixture();
  vi.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  await getState().purchasePlan('monthly');
  expect(getState().entitlement).toEqual(PRO);
});
