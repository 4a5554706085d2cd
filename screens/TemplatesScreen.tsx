import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { SegmentedControl } from '../components/SegmentedControl';
import type { ScreenProps } from '../navigation/types';
import { PresetList } from './components/templates/PresetList';
import { TemplateList } from './components/templates/TemplateList';

const TABS = ['templates', 'presets'] as const;

export const TemplatesScreen = ({ navigation }: ScreenProps<'Templates'>) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('templates');
  const isTemplatesTab = tab === 'templates';

  return (
    <Screen
      title={t('templates.title')}
      footer={
        <Button
          icon="plus"
          label={t(isTemplatesTab ? 'templates.template.new' : 'templates.preset.new')}
          onPress={() =>
            navigation.navigate(isTemplatesTab ? 'TemplateEditor' : 'PresetEditor', {})
          }
        />
      }
    >
      <ScreenScrollView>
        <SegmentedControl
          kind="tabs"
          label={t('templates.title')}
          options={TABS.map((value) => ({ value, label: t(`templates.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {isTemplatesTab ? <TemplateList /> : <PresetList />}
      </ScreenScrollView>
    </Screen>
  );
};
