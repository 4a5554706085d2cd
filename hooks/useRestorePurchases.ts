import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/AppContext';
import { useFeedback } from './useFeedback';

export function useRestorePurchases() {
  const { t } = useTranslation();
  const { entitlementStore } = useStores();
  const { showAlert, showError, showToast } = useFeedback();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    try {
      const result = await entitlementStore.getState().restorePurchases();
      if (result.status === 'cancelled') {
        return;
      }
      if (result.entitlement.isPro) {
        showToast(t('billing.restore.succeeded'));
      } else {
        showAlert({
          title: t('billing.restore.notFoundTitle'),
          message: t('billing.restore.notFound'),
        });
      }
    } catch (error) {
      showError(error);
    } finally {
      setIsRestoring(false);
    }
  }

  return { restorePurchases, isRestoring };
}
