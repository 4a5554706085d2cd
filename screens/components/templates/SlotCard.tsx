import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import type { SlotDraft } from '../../../hooks/useTemplateEditor';
import { ReorderButtons } from './ReorderButtons';

/** Scaled with the text size, so that the arrows wrap to a row of their own before the label breaks. */
const MIN_SWITCH_WIDTH = 180;

interface SlotCardProps {
  slot: SlotDraft;
  index: number;
  slotCount: number;
  errorMessage: string | undefined;
  onChange: (slot: SlotDraft) => void;
  onMove: (sourceIndex: number, targetIndex: number) => void;
  onRemove: (slotId: string) => void;
}

export const SlotCard = ({
  slot,
  index,
  slotCount,
  errorMessage,
  onChange,
  onMove,
  onRemove,
}: SlotCardProps) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t('templates.template.shotLabel', { number: index + 1 });

  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <TextField
        label={label}
        value={slot.name}
        onChangeText={(name) => onChange({ ...slot, name })}
        errorMessage={errorMessage}
        // Only a slot that was just added mounts without a name.
        autoFocus={slot.name === ''}
        returnKeyType="done"
        style={styles.field}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('templates.deleteNamed', { name: label })}
            isDisabled={slotCount === 1}
            onPress={() => onRemove(slot.id)}
          />
        }
      />
      <View style={styles.controls}>
        <View style={[styles.switch, { flexBasis: MIN_SWITCH_WIDTH * fontScale }]}>
          <SwitchRow
            label={t('templates.template.wholeGarment')}
            value={slot.isWholeGarment}
            onChange={(isWholeGarment) => onChange({ ...slot, isWholeGarment })}
          />
        </View>
        <ReorderButtons name={label} index={index} rowCount={slotCount} onMove={onMove} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingTop: SPACING.md,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
    paddingLeft: 0,
  },
  field: { paddingLeft: SPACING.lg },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  switch: { flexGrow: 1, maxWidth: '100%' },
});
