import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { RADIUS, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { usePhotoActions } from '../../../hooks/usePhotoActions';
import type { Item, Photo } from '../../../types/item';
import { getPhotoName } from '../../../utils/checklist';

interface PhotoButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  item: Item;
  photo: Photo;
}

/** A square thumbnail that opens the Editor. */
export const PhotoButton = ({ item, photo, style, ...touchableProps }: PhotoButtonProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { openEditor } = usePhotoActions(item);
  return (
    <Touchable
      aria-label={t('item.shots.editPhoto', { photo: getPhotoName(item, photo) })}
      haptic="light"
      {...touchableProps}
      onPress={() => openEditor(photo.id)}
      style={[styles.button, style]}
    >
      <PhotoThumbnail itemId={item.id} photo={photo} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      aspectRatio: 1,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.input,
      pointerEvents: 'box-only',
    },
  });
