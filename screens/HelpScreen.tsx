import { useTranslation } from 'react-i18next';

import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useAppLinks } from '../hooks/useAppLinks';
import { HelpTopic, type HelpTopicProps } from './components/settings/HelpTopic';
import { LinkRow } from './components/settings/LinkRow';

const TOPICS: HelpTopicProps[] = [
  { topic: 'start', icon: 'hanger' },
  { topic: 'shooting', icon: 'camera-outline' },
  { topic: 'cutout', icon: 'content-cut' },
  { topic: 'marketplaces', icon: 'storefront-outline' },
  { topic: 'privacy', icon: 'shield-lock-outline' },
  { topic: 'backup', icon: 'backup-restore' },
  { topic: 'subscription', icon: 'tag-outline' },
];

export const HelpScreen = () => {
  const { t } = useTranslation();
  const { openStorePage } = useAppLinks();

  return (
    <Screen title={t('help.title')}>
      <ScreenScrollView>
        <ListGroup>
          {TOPICS.map(({ topic, icon }) => (
            <HelpTopic key={topic} topic={topic} icon={icon} />
          ))}
        </ListGroup>
        <ListGroup footnote={t('help.ratingFootnote')}>
          <LinkRow icon="star-outline" label={t('settings.links.rate')} onPress={openStorePage} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
};
