import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../../constants/theme';
import type { Photo } from '../../../types/item';
import { VIEWFINDER_ASPECT_RATIO } from './Viewfinder';

export const PHOTO_TILE_COLUMN_COUNT = 3;

interface PhotoTileProps extends Omit<TouchableProps, 'children'> {
  itemId: string;
  photo: Photo;
  title: string;
  subtitle?: string;
}

/** Shows the photo as it was shot, without its edit. */
export const PhotoTile = ({
  itemId,
  photo,
  title,
  subtitle,
  style,
  ...touchableProps
}: PhotoTileProps) => (
  <Touchable haptic="light" {...touchableProps} style={[styles.tile, style]}>
    <PhotoThumbnail itemId={itemId} photo={{ ...photo, edit: undefined }} style={styles.photo} />
    <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {title}
    </AppText>
    {subtitle !== undefined && (
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {subtitle}
      </AppText>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  tile: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  photo: {
    width: '100%',
    aspectRatio: VIEWFINDER_ASPECT_RATIO,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});
