import { format } from 'date-fns/format';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Spinner } from '../../../components/Spinner';
import { FREE_ACTIVE_ITEM_LIMIT } from '../../../constants/limits';
import { useAppLinks } from '../../../hooks/useAppLinks';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { LinkRow } from './LinkRow';

export const SubscriptionGroup = () => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isPro, plan, expiresAt } = useEntitlement();
  const { openSubscriptionManagement } = useAppLinks();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const periodEnd =
    expiresAt && isFuture(expiresAt)
      ? t('settings.subscription.periodEnd', { date: format(expiresAt, 'PP') })
      : undefined;

  return (
    <ListGroup title={t('settings.subscription.title')}>
      {isPro ? (
        <ListRow
          icon="check-decagram"
          label={t('billing.proName')}
          value={plan && t(`billing.plans.${plan}.name`)}
          description={periodEnd}
        />
      ) : (
        <ListRow
          icon="tag-outline"
          label={t('settings.subscription.upgrade')}
          description={t('settings.subscription.freeDescription', {
            limit: FREE_ACTIVE_ITEM_LIMIT,
          })}
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
        />
      )}
      <LinkRow
        icon="credit-card-outline"
        label={t('billing.manageSubscription')}
        onPress={openSubscriptionManagement}
      />
      <ListRow
        icon="refresh"
        label={t('billing.restore.action')}
        onPress={restorePurchases}
        isDisabled={isRestoring}
        trailing={isRestoring ? <Spinner aria-hidden /> : null}
      />
    </ListGroup>
  );
};
