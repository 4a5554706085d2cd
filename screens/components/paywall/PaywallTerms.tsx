import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FREE_ACTIVE_ITEM_LIMIT } from '../../../constants/limits';
import { SPACING } from '../../../constants/theme';
import { useAppLinks } from '../../../hooks/useAppLinks';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';

/** The links and the renewal terms that both stores require on a paywall. */
export const PaywallTerms = () => {
  const { t } = useTranslation();
  const { openTerms, openPrivacyPolicy, openSubscriptionManagement } = useAppLinks();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const links = [
    { label: t('billing.restore.action'), onPress: restorePurchases, isBusy: isRestoring },
    { label: t('billing.manageSubscription'), onPress: openSubscriptionManagement },
    { label: t('settings.links.terms'), onPress: openTerms },
    { label: t('settings.links.privacy'), onPress: openPrivacyPolicy },
  ];

  return (
    <View style={styles.terms}>
      <View style={styles.links}>
        {links.map((link) => (
          <Button key={link.label} variant="plain" isCompact style={styles.link} {...link} />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('billing.renewalTerms')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('billing.freeTerms', { limit: FREE_ACTIVE_ITEM_LIMIT })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  terms: { gap: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { flexGrow: 1, minWidth: '50%' },
});
