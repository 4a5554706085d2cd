import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { TextField } from '../components/TextField';
import { SPACING } from '../constants/theme';
import { useTemplateEditor } from '../hooks/useTemplateEditor';
import type { ScreenProps } from '../navigation/types';
import { SlotCard } from './components/templates/SlotCard';

export const TemplateEditorScreen = ({ route }: ScreenProps<'TemplateEditor'>) => {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const { draft, errors, setName, addSlot, updateSlot, moveSlot, removeSlot, saveDraft } =
    useTemplateEditor(templateId);

  return (
    <Screen
      title={t(templateId ? 'templates.template.editTitle' : 'templates.template.new')}
      headerActions={<Button variant="plain" label={t('common.save')} onPress={saveDraft} />}
    >
      <ScreenScrollView>
        <Card>
          <TextField
            label={t('templates.template.name')}
            placeholder={t('templates.template.namePlaceholder')}
            value={draft.name}
            onChangeText={setName}
            errorMessage={errors?.nameError}
            returnKeyType="done"
          />
        </Card>
        <View style={styles.heading}>
          <AppText role="heading" aria-level={2} variant="section">
            {t('templates.template.shots')}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('templates.template.shotsHint')}
          </AppText>
        </View>
        {draft.slots.map((slot, index) => (
          <SlotCard
            key={slot.id}
            slot={slot}
            index={index}
            slotCount={draft.slots.length}
            errorMessage={errors?.slotErrors[index]}
            onChange={updateSlot}
            onMove={moveSlot}
            onRemove={removeSlot}
          />
        ))}
        <Button
          variant="secondary"
          icon="plus"
          label={t('templates.template.addShot')}
          onPress={addSlot}
        />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
