import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { LabeledIconButton } from '../../../components/LabeledIconButton';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useItemUpdater } from '../../../hooks/useItemUpdater';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Item, ShotSlot } from '../../../types/item';
import { getSlotPhotos, getSlotState, setSlotSkipped } from '../../../utils/checklist';
import { PhotoButton } from './PhotoButton';

/** Below this width at the normal text size, the actions wrap under the slot's name. */
const MIN_SUMMARY_WIDTH = 120;

const ACTION_ICONS = {
  shoot: 'camera-outline',
  import: 'image-plus-outline',
  skip: 'debug-step-over',
  unskip: 'undo-variant',
} satisfies Record<string, IconName>;

interface SlotRowProps {
  item: Item;
  slot: ShotSlot;
  onImport: () => void;
}

export const SlotRow = ({ item, slot, onImport }: SlotRowProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const navigation = useRootNavigation();
  const updateItem = useItemUpdater(item.id);

  const state = getSlotState(item, slot);
  const [firstPhoto, ...otherPhotos] = getSlotPhotos(item, slot.id);
  const getActionProps = (action: keyof typeof ACTION_ICONS) => {
    const label = t(`item.shots.actions.${action}`);
    const accessibilityLabel = t('item.shots.actionLabel', { action: label, slot: slot.name });
    return { icon: ACTION_ICONS[action], label, 'aria-label': accessibilityLabel };
  };

  return (
    <View role="group" aria-label={slot.name} style={styles.row}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        {firstPhoto ? (
          <PhotoButton item={item} photo={firstPhoto} style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, styles.placeholder]}>
            <Icon name={state === 'skipped' ? 'minus' : 'hanger'} size={20} color="textSecondary" />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="label">{slot.name}</AppText>
          <AppText variant="caption" color={state === 'captured' ? 'success' : 'textSecondary'}>
            {t(`item.shots.states.${state}`)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {state !== 'captured' && (
          <LabeledIconButton
            {...getActionProps(slot.isSkipped ? 'unskip' : 'skip')}
            onPress={() =>
              updateItem((latestItem) => setSlotSkipped(latestItem, slot.id, !slot.isSkipped))
            }
          />
        )}
        <LabeledIconButton {...getActionProps('import')} color="primary" onPress={onImport} />
        <LabeledIconButton
          {...getActionProps('shoot')}
          color="primary"
          onPress={() => navigation.navigate('Camera', { itemId: item.id, slotId: slot.id })}
        />
      </View>
      {otherPhotos.length > 0 && (
        <View style={styles.otherPhotos}>
          {otherPhotos.map((photo) => (
            <PhotoButton key={photo.id} item={item} photo={photo} style={styles.thumbnail} />
          ))}
        </View>
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.xs },
    summary: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
    },
    thumbnail: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      backgroundColor: colors.field,
    },
    text: { flex: 1 },
    actions: { flexDirection: 'row', marginLeft: 'auto' },
    otherPhotos: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  });
