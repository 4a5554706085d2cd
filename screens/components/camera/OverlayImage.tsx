import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useWorkingCopyUri } from '../../../hooks/useWorkingCopyUri';
import { getOverlayCaption, type OverlayPhoto } from '../../../utils/overlayPhotos';
import { VIEWFINDER_ASPECT_RATIO } from './Viewfinder';

interface OverlayImageProps {
  overlayPhoto: OverlayPhoto;
  opacity: SharedValue<number>;
  quarterTurns: number;
}

/** Shows the photo as it was shot, because a crop or a cutout would not line up with the preview. */
export const OverlayImage = ({ overlayPhoto, opacity, quarterTurns }: OverlayImageProps) => {
  const { t } = useTranslation();
  const { value: uri } = useWorkingCopyUri(overlayPhoto.item.id, overlayPhoto.photo);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  if (uri === undefined) {
    return null;
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View
        accessible
        role="img"
        aria-label={t('camera.overlay.image', getOverlayCaption(overlayPhoto))}
        style={[
          quarterTurns % 2 === 0 ? styles.upright : styles.sideways,
          { transform: [{ rotate: `${quarterTurns * 90}deg` }] },
          opacityStyle,
        ]}
      >
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="none"
          style={styles.upright}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  upright: { width: '100%', height: '100%' },
  sideways: {
    width: `${100 / VIEWFINDER_ASPECT_RATIO}%`,
    height: `${100 * VIEWFINDER_ASPECT_RATIO}%`,
  },
});
