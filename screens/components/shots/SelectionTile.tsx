import { noop } from 'es-toolkit/function';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';
import { usePhotoActions } from '../../../hooks/usePhotoActions';
import type { Item, Photo } from '../../../types/item';
import { getPhotoName } from '../../../utils/checklist';
import { PhotoButton } from './PhotoButton';

export const DRAG_ACTIVATION_DELAY_MS = 300;

interface SelectionTileProps {
  item: Item;
  photo: Photo;
  onOpenOptions: () => void;
}

export const SelectionTile = ({ item, photo, onOpenOptions }: SelectionTileProps) => {
  const { t } = useTranslation();
  const { toggleSelection } = usePhotoActions(item);
  const photoName = getPhotoName(item, photo);
  const position = item.selectedPhotoIds.indexOf(photo.id) + 1;
  const isSelected = position > 0;

  return (
    <View>
      <PhotoButton
        item={item}
        photo={photo}
        aria-label={
          isSelected
            ? t('item.selection.selectedPhoto', { photo: photoName, position })
            : t('item.selection.unselectedPhoto', { photo: photoName })
        }
        // A long-press handler suppresses the press, so that a drag does not open the Editor.
        delayLongPress={DRAG_ACTIVATION_DELAY_MS}
        onLongPress={noop}
      />
      {isSelected && (
        <Badge
          label={position === 1 ? t('item.selection.cover') : String(position)}
          style={styles.position}
        />
      )}
      <View style={styles.controls}>
        <IconButton
          role="checkbox"
          aria-checked={isSelected}
          icon={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
          label={t('item.selection.select', { photo: photoName })}
          haptic={undefined}
          onPress={() => toggleSelection(photo)}
        />
        <IconButton
          icon="dots-horizontal"
          label={t('item.selection.options', { photo: photoName })}
          color="textSecondary"
          onPress={onOpenOptions}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  position: { position: 'absolute', top: SPACING.xs, left: SPACING.xs, pointerEvents: 'none' },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});
