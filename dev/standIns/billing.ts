import { addMonths } from 'date-fns/addMonths';
import { delay } from 'es-toolkit/promise';

import { PLAY_SUBSCRIPTIONS_URL } from '../../constants/storeUrls';
import type { Billing } from '../../services/billing/Billing';
import type { Entitlement, PlanId, Product } from '../../types/subscription';
import { type DevSwitches, devSwitchStore } from '../devSwitches';

const SLOW_RESPONSE_DELAY_MS = 15_000;

const PRODUCTS: Product[] = [
  { planId: 'monthly', price: '$4.99', offerPhases: [] },
  {
    planId: 'yearly',
    price: '$39.99',
    offerPhases: [{ period: { unit: 'week', count: 1 }, cycleCount: 1 }],
  },
];

function readEntitlement(): Entitlement {
  const { subscription } = devSwitchStore.getState();
  if (subscription === 'none' || subscription === 'lapsed') {
    return { isPro: false };
  }
  const expiresAt = addMonths(new Date(), subscription === 'yearly' ? 12 : 1).toISOString();
  return { isPro: true, plan: subscription, expiresAt };
}

function waitForStoreSwitchChange(): Promise<DevSwitches['store']> {
  return new Promise((resolve) => {
    const unsubscribe = devSwitchStore.subscribe(({ store }, previousSwitches) => {
      if (store !== previousSwitches.store) {
        unsubscribe();
        resolve(store);
      }
    });
  });
}

async function simulateConnection(): Promise<void> {
  const { store } = devSwitchStore.getState();
  if (store === 'offline') {
    throw new Error('The billing stand-in is unreachable: store=offline');
  }
  if (store === 'slow') {
    await Promise.race([delay(SLOW_RESPONSE_DELAY_MS), waitForStoreSwitchChange()]);
  }
}

/** Turning the `store` switch to online approves the purchase; any other value declines it. */
async function settlePendingPurchase(planId: PlanId): Promise<void> {
  if ((await waitForStoreSwitchChange()) === 'online') {
    devSwitchStore.setState({ subscription: planId });
  }
}

/** An app store driven by the dev panel's `store` and `subscription` switches. */
export function createStandInBilling(): Billing {
  return {
    manageSubscriptionUrl: PLAY_SUBSCRIPTIONS_URL,

    async getProducts() {
      await simulateConnection();
      return PRODUCTS;
    },

    async purchase(planId) {
      await simulateConnection();
      const { store } = devSwitchStore.getState();
      if (store === 'cancelled') {
        return { status: 'cancelled' };
      }
      if (store === 'pending') {
        void settlePendingPurchase(planId);
        return { status: 'pending' };
      }
      devSwitchStore.setState({ subscription: planId });
      return { status: 'completed', entitlement: readEntitlement() };
    },

    async restore() {
      await simulateConnection();
      return { status: 'completed', entitlement: readEntitlement() };
    },

    async getEntitlement() {
      await simulateConnection();
      return readEntitlement();
    },

    addChangeListener(listener) {
      return devSwitchStore.subscribe((switches, previousSwitches) => {
        if (switches.subscription !== previousSwitches.subscription) {
          listener();
        }
      });
    },
  };
}
