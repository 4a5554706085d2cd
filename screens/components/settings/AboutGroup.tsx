import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import publisher from '../../../constants/publisher.json';
import { useAppLinks } from '../../../hooks/useAppLinks';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { LinkRow } from './LinkRow';

export const AboutGroup = () => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openPrivacyPolicy, openStorePage, openTerms } = useAppLinks();

  return (
    <ListGroup
      title={t('settings.about.title')}
      footnote={t('settings.about.version', { version: publisher.version })}
    >
      <LinkRow icon="star-outline" label={t('settings.links.rate')} onPress={openStorePage} />
      <ListRow
        icon="shield-lock-outline"
        label={t('settings.links.privacy')}
        onPress={openPrivacyPolicy}
      />
      <ListRow icon="file-document-outline" label={t('settings.links.terms')} onPress={openTerms} />
      <ListRow
        icon="scale-balance"
        label={t('settings.licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </ListGroup>
  );
};
