import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../contexts/AppContext';
import type { PlanId } from '../types/subscription';
import { useAsyncValue } from './useAsyncValue';
import { useBlockingActivity } from './useBlockingActivity';
import { useFeedback } from './useFeedback';
import { useIsPro } from './useIsPro';
import { useRootNavigation } from './useRootNavigation';

/** Closes the Paywall once the seller is a subscriber, and runs the action that it interrupted. */
function useResumeWhenSubscribed(): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { entitlementStore } = useStores();
  const { showToast } = useFeedback();
  const isPro = useIsPro();

  const resumeDeferredAction = useEffectEvent(() => {
    const { deferredAction } = entitlementStore.getState();
    navigation.goBack();
    showToast(t('billing.subscribed'), 'success');
    deferredAction?.();
  });

  useEffect(() => {
    const { setDeferredAction } = entitlementStore.getState();
    return navigation.addListener('beforeRemove', () => setDeferredAction(undefined));
  }, [entitlementStore, navigation]);

  useEffect(() => {
    if (isPro) {
      resumeDeferredAction();
    }
  }, [isPro]);
}

function usePurchase() {
  const { entitlementStore } = useStores();
  const { showError } = useFeedback();
  const [purchaseStatus, setPurchaseStatus] = useState<'idle' | 'waiting' | 'pending'>('idle');
  const waitControllerRef = useRef<AbortController>(undefined);

  async function purchasePlan(planId: PlanId): Promise<void> {
    const waitController = new AbortController();
    waitControllerRef.current = waitController;
    setPurchaseStatus('waiting');
    try {
      const { status } = await entitlementStore.getState().purchasePlan(planId);
      setPurchaseStatus(status === 'pending' ? 'pending' : 'idle');
    } catch (error) {
      if (!waitController.signal.aborted) {
        setPurchaseStatus('idle');
        showError(error);
      }
    }
  }

  /** Neither store can abort a purchase, so a late success still grants the entitlement. */
  function stopWaiting(): void {
    waitControllerRef.current?.abort();
    setPurchaseStatus('idle');
  }

  return { purchaseStatus, purchasePlan, stopWaiting };
}

export function usePaywall() {
  const { billing } = useServices();
  const products = useAsyncValue(useCallback(() => billing.getProducts(), [billing]));
  const [selectedPlanId, selectPlan] = useState<PlanId>('yearly');
  const selectedProduct = products.value?.find(({ planId }) => planId === selectedPlanId);
  useResumeWhenSubscribed();
  useBlockingActivity(true);

  return { products, selectedProduct, selectPlan, ...usePurchase() };
}
