import { useTranslation } from 'react-i18next';

import { Notice } from '../components/Notice';
import { OptionCard } from '../components/OptionCard';
import { PageIntro } from '../components/PageIntro';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useNewItem } from '../hooks/useNewItem';
import { useTemplates } from '../hooks/useTemplates';
import { describeTemplateSlots } from '../utils/templates';

export const TemplatePickerScreen = () => {
  const { t } = useTranslation();
  const { allTemplates } = useTemplates();
  const { startItemFromTemplate } = useNewItem();

  return (
    <Screen title={t('templates.picker.title')}>
      <ScreenScrollView>
        <PageIntro title={t('templates.picker.heading')} message={t('templates.picker.subtitle')} />
        {allTemplates.map((template) => (
          <OptionCard
            key={template.id}
            icon={template.builtIn ? 'tshirt-crew-outline' : 'format-list-checks'}
            title={template.name}
            description={describeTemplateSlots(template)}
            onPress={() => startItemFromTemplate(template)}
          />
        ))}
        <Notice message={t('templates.picker.tip')} />
      </ScreenScrollView>
    </Screen>
  );
};
