import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { Item } from '../../../types/item';
import { getDisplayTitle } from '../../../utils/item';
import { getCoverPhoto } from '../../../utils/selection';
import { BatchRow } from './BatchRow';

interface BatchItemCheckboxProps {
  item: Item;
  isChecked: boolean;
  onToggle: () => void;
}

export const BatchItemCheckbox = ({ item, isChecked, onToggle }: BatchItemCheckboxProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const cover = getCoverPhoto(item);
  const title = getDisplayTitle(item);
  const photoCount = item.selectedPhotoIds.length;
  const detail = t('batch.photoCount', { count: photoCount });

  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${detail}`}
      aria-checked={isChecked}
      haptic="light"
      onPress={onToggle}
    >
      <BatchRow
        leading={
          <View style={styles.cover}>
            {cover ? (
              <PhotoThumbnail itemId={item.id} photo={cover} style={StyleSheet.absoluteFill} />
            ) : (
              <Icon name="hanger" color="textSecondary" />
            )}
          </View>
        }
        title={title}
        detail={detail}
        detailColor={photoCount === 0 ? 'warning' : 'textSecondary'}
        trailing={
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            size={28}
            color={isChecked ? 'primary' : 'textSecondary'}
          />
        }
      />
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cover: {
      width: 48,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.input,
      backgroundColor: colors.field,
    },
  });
