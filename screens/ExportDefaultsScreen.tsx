import { useTranslation } from 'react-i18next';

import { ExportOptions } from '../components/ExportOptions';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useSettings } from '../hooks/useSettings';

export const ExportDefaultsScreen = () => {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();

  return (
    <Screen title={t('settings.defaults.export')}>
      <ScreenScrollView>
        <Notice kind="info" message={t('settings.defaults.exportHint')} />
        <ExportOptions
          settings={settings.exportDefaults}
          onChange={(exportDefaults) => updateSettings({ exportDefaults })}
          canBeTransparent
        />
      </ScreenScrollView>
    </Screen>
  );
};
