import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { useThumbnail } from '../hooks/useThumbnail';
import type { Photo } from '../types/item';
import { Icon } from './Icon';

interface PhotoThumbnailProps {
  itemId: string;
  photo: Photo;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing control carries the accessibility label. */
export const PhotoThumbnail = ({
  itemId,
  photo,
  contentFit = 'cover',
  style,
}: PhotoThumbnailProps) => {
  const styles = useThemedStyles(createStyles);
  const thumbnail = useThumbnail(itemId, photo);
  return (
    <View aria-hidden testID={`thumbnail-${thumbnail.status}`} style={[styles.tile, style]}>
      {thumbnail.status === 'ready' && (
        <Image
          alt=""
          source={{ uri: thumbnail.uri }}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {thumbnail.status === 'missing' && <Icon name="image-off-outline" color="textSecondary" />}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.field,
      pointerEvents: 'none',
    },
  });
