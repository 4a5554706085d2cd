import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ExpandableRow } from '../../../components/ExpandableRow';
import type { IconName } from '../../../components/Icon';
import { FREE_ACTIVE_ITEM_LIMIT } from '../../../constants/limits';
import type { en } from '../../../locales/en';

export interface HelpTopicProps {
  topic: keyof typeof en.help.topics;
  icon: IconName;
}

export const HelpTopic = ({ topic, icon }: HelpTopicProps) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const paragraphs = t(`help.topics.${topic}.paragraphs`, {
    returnObjects: true,
    limit: FREE_ACTIVE_ITEM_LIMIT,
  });

  return (
    <ExpandableRow
      icon={icon}
      label={t(`help.topics.${topic}.title`)}
      isExpanded={isExpanded}
      onChange={setIsExpanded}
    >
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </ExpandableRow>
  );
};
