import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../constants/theme';
import { useApplyPreset } from '../../../hooks/useApplyPreset';
import { usePresets } from '../../../hooks/usePresets';
import { useProGate } from '../../../hooks/useProGate';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Item } from '../../../types/item';

interface PresetPickerProps {
  item: Item;
}

export const PresetPicker = ({ item }: PresetPickerProps) => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { presets } = usePresets();
  const runWithPro = useProGate();
  const applyPresetToItem = useApplyPreset(item);

  if (presets.length === 0) {
    return (
      <View style={styles.row}>
        <Button
          variant="plain"
          icon="tag-plus-outline"
          label={t('templates.preset.createFirst')}
          onPress={() => runWithPro('presets', () => navigation.navigate('PresetEditor', {}))}
          isCompact
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary">
        {t('templates.preset.pickerLabel')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {presets.map((preset) => (
          <Chip
            key={preset.id}
            label={preset.brand}
            accessibilityLabel={t('templates.preset.apply', { brand: preset.brand })}
            onPress={() => runWithPro('presets', () => applyPresetToItem(preset))}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margin offsets the empty space inside the controls' touch targets.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginVertical: -SPACING.sm },
  chips: { gap: SPACING.sm },
});
