import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { BusyOverlay } from '../components/BusyOverlay';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { PageIntro } from '../components/PageIntro';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { Spinner } from '../components/Spinner';
import { FREE_ACTIVE_ITEM_LIMIT } from '../constants/limits';
import { COMPACT_FONT_SCALE, SPACING } from '../constants/theme';
import { usePaywall } from '../hooks/usePaywall';
import type { ScreenProps } from '../navigation/types';
import { describeCharges } from '../utils/offerText';
import { BenefitList } from './components/paywall/BenefitList';
import { PaywallTerms } from './components/paywall/PaywallTerms';
import { PlanOption } from './components/paywall/PlanOption';

export const PaywallScreen = ({ route }: ScreenProps<'Paywall'>) => {
  const { t } = useTranslation();
  const { reason } = route.params;
  const { products, selectedProduct, selectPlan, purchaseStatus, purchasePlan, stopWaiting } =
    usePaywall();

  const isPending = purchaseStatus === 'pending';
  const purchaseControls = selectedProduct && (
    <>
      <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} isCentered>
        {describeCharges(selectedProduct)}
      </AppText>
      <Button label={t('billing.subscribe')} onPress={() => purchasePlan(selectedProduct.planId)} />
    </>
  );

  return (
    <Screen
      title={t('billing.proName')}
      backControl="close"
      footer={!isPending && purchaseControls}
      overlay={
        purchaseStatus === 'waiting' && (
          <BusyOverlay
            title={t('billing.purchasing')}
            subtitle={t('billing.purchasingHint')}
            onCancel={stopWaiting}
          />
        )
      }
    >
      <ScreenScrollView>
        <PageIntro
          title={t(`billing.reasons.${reason}.title`)}
          message={t(`billing.reasons.${reason}.message`, { limit: FREE_ACTIVE_ITEM_LIMIT })}
        />
        {products.status === 'loading' && (
          <View style={styles.loading}>
            <Spinner />
            <AppText color="textSecondary" isCentered>
              {t('billing.plans.loading')}
            </AppText>
          </View>
        )}
        {products.status === 'failed' && (
          <Notice
            kind="error"
            title={t('errors.storeUnavailable')}
            message={t('billing.plans.unavailable')}
          >
            <Button label={t('common.tryAgain')} onPress={products.retryLoad} isCompact />
          </Notice>
        )}
        {isPending && (
          <Notice
            kind="info"
            icon="clock-outline"
            title={t('billing.pending.title')}
            message={t('billing.pending.message')}
          />
        )}
        {products.status === 'loaded' && !isPending && (
          <View role="radiogroup" aria-label={t('billing.plans.label')} style={styles.plans}>
            {products.value.map((product) => (
              <PlanOption
                key={product.planId}
                product={product}
                isSelected={product === selectedProduct}
                onSelect={() => selectPlan(product.planId)}
              />
            ))}
          </View>
        )}
        <BenefitList />
        <PaywallTerms />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  loading: { minHeight: 148, justifyContent: 'center', gap: SPACING.md },
  plans: { gap: SPACING.sm },
});
