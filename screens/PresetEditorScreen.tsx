import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { FactsForm } from '../components/facts/FactsForm';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { usePresetEditor } from '../hooks/usePresetEditor';
import type { ScreenProps } from '../navigation/types';

export const PresetEditorScreen = ({ route }: ScreenProps<'PresetEditor'>) => {
  const { t } = useTranslation();
  const { presetId } = route.params;
  const { facts, setFacts, saveDraft } = usePresetEditor(presetId);

  return (
    <Screen
      title={t(presetId ? 'templates.preset.editTitle' : 'templates.preset.new')}
      headerActions={<Button variant="plain" label={t('common.save')} onPress={saveDraft} />}
    >
      <ScreenScrollView>
        <Notice kind="info" message={t('templates.preset.hint')} />
        <FactsForm facts={facts} onChange={setFacts} />
      </ScreenScrollView>
    </Screen>
  );
};
