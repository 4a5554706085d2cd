import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { usePresets } from '../../../hooks/usePresets';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { formatFactLines, getFactLines } from '../../../utils/publicFacts';
import { EditableCard } from './EditableCard';

export const PresetList = () => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { presets, deletePreset } = usePresets();

  if (presets.length === 0) {
    return (
      <EmptyState
        icon="tag-outline"
        title={t('templates.preset.emptyTitle')}
        message={t('templates.preset.emptyMessage')}
      />
    );
  }

  return presets.map((preset) => (
    <EditableCard
      key={preset.id}
      name={preset.brand}
      description={
        formatFactLines(getFactLines(preset.defaults)) || t('templates.preset.brandOnly')
      }
      deleteMessage={t('templates.preset.deleteMessage')}
      onEdit={() => navigation.navigate('PresetEditor', { presetId: preset.id })}
      onDelete={() => deletePreset(preset.id)}
    />
  ));
};
