import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FactsForm } from '../../../components/facts/FactsForm';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { TextField } from '../../../components/TextField';
import { useItemUpdater } from '../../../hooks/useItemUpdater';
import { useRecentFacts } from '../../../hooks/useRecentFacts';
import type { Facts } from '../../../types/facts';
import type { Item } from '../../../types/item';
import { PresetPicker } from '../presets/PresetPicker';

interface FactsTabProps {
  item: Item;
}

export const FactsTab = ({ item }: FactsTabProps) => {
  const { t } = useTranslation();
  const updateItem = useItemUpdater(item.id);
  const recentFacts = useRecentFacts(item.id);
  const setFacts = (facts: Facts) => updateItem((latestItem) => ({ ...latestItem, facts }));

  return (
    <ScreenScrollView>
      <PresetPicker item={item} />
      <FactsForm facts={item.facts} recentFacts={recentFacts} onChange={setFacts} />
      <Card title={t('facts.fields.privateNotes')}>
        <TextField
          label={t('facts.fields.privateNotes')}
          isLabelHidden
          hint={t('facts.privateNotesHint')}
          multiline
          value={item.facts.privateNotes ?? ''}
          onChangeText={(text) => setFacts({ ...item.facts, privateNotes: text || undefined })}
        />
      </Card>
    </ScreenScrollView>
  );
};
