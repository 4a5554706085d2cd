import { useTranslation } from 'react-i18next';

import { FREE_ACTIVE_ITEM_LIMIT } from '../constants/limits';
import publisher from '../constants/publisher.json';
import { useServices } from '../contexts/AppContext';
import { ignoreError } from '../utils/ignoreError';
import { useFeedback } from './useFeedback';

/** Links out of the app. While the publisher has not set a URL, its link shows built-in text. */
export function useAppLinks() {
  const { t } = useTranslation();
  const { billing, ratingPrompter, systemLinks } = useServices();
  const { showAlert } = useFeedback();

  function openUrl(url: string): Promise<void> {
    return systemLinks.openUrl(url).catch(() =>
      showAlert({
        title: t('settings.links.failedTitle'),
        message: t('settings.links.failed', { url }),
      }),
    );
  }

  function openTerms(): Promise<void> {
    const freeTerms = t('billing.freeTerms', { limit: FREE_ACTIVE_ITEM_LIMIT });
    const message = `${t('billing.renewalTerms')}\n\n${freeTerms}`;
    return publisher.termsUrl
      ? openUrl(publisher.termsUrl)
      : showAlert({ title: t('settings.links.terms'), message });
  }

  function openPrivacyPolicy(): Promise<void> {
    const message = t('help.topics.privacy.paragraphs', { returnObjects: true }).join('\n\n');
    return publisher.privacyPolicyUrl
      ? openUrl(publisher.privacyPolicyUrl)
      : showAlert({ title: t('settings.links.privacy'), message });
  }

  function openStorePage(): Promise<void> {
    const { storePageUrl } = ratingPrompter;
    return storePageUrl
      ? systemLinks.openUrl(storePageUrl).catch(ignoreError)
      : showAlert({ title: t('settings.links.rate'), message: t('settings.links.rateInStore') });
  }

  return {
    openTerms,
    openPrivacyPolicy,
    openStorePage,
    openSubscriptionManagement: () => openUrl(billing.manageSubscriptionUrl),
  };
}
