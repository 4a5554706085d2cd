import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { Slider } from '../../../components/Slider';
import { Touchable } from '../../../components/Touchable';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { CameraOverlay } from '../../../hooks/useCameraOverlay';
import { useCameraSettings } from '../../../hooks/useCameraSettings';
import { MAX_OVERLAY_OPACITY, MIN_OVERLAY_OPACITY } from '../../../types/preferences';

interface OverlayBarProps {
  overlay: CameraOverlay;
}

export const OverlayBar = ({ overlay }: OverlayBarProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { cameraSettings } = useCameraSettings();
  const { overlayPhoto, opacity, saveOpacity, openPicker, turnOverlay } = overlay;

  if (!overlayPhoto) {
    return (
      <View style={styles.bar}>
        <Button
          variant="secondary"
          icon="image-plus-outline"
          label={t('camera.overlay.choose')}
          onPress={openPicker}
          isCompact
        />
      </View>
    );
  }

  const { item, photo } = overlayPhoto;
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('camera.overlay.choose')}
        haptic="light"
        onPress={openPicker}
        style={styles.photoButton}
      >
        <PhotoThumbnail
          itemId={item.id}
          photo={{ ...photo, edit: undefined }}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <View style={styles.slider}>
        <Slider
          label={t('camera.overlay.opacity')}
          value={cameraSettings.overlayOpacity}
          minimum={MIN_OVERLAY_OPACITY}
          maximum={MAX_OVERLAY_OPACITY}
          step={0.05}
          formatValue={(value) => t('common.percentage', { value: Math.round(value * 100) })}
          onDrag={(value) => {
            'worklet';
            opacity.set(value);
          }}
          onChangeEnd={saveOpacity}
        />
      </View>
      {photo.width > photo.height && (
        <IconButton
          icon="rotate-right"
          color="text"
          label={t('camera.overlay.turn')}
          onPress={turnOverlay}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
    },
    photoButton: {
      overflow: 'hidden',
      borderWidth: 2,
      borderRadius: RADIUS.input,
      borderColor: colors.primary,
    },
    slider: { flex: 1 },
  });
