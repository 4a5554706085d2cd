import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { LabeledIconButton } from '../../../components/LabeledIconButton';
import { Touchable } from '../../../components/Touchable';
import { COMPACT_FONT_SCALE, RADIUS, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { ShotSequence } from '../../../hooks/useShotSequence';

const SHUTTER_SIZE = 80;
const SHUTTER_RING_WIDTH = 4;
const TILE_SIZE = 60;

interface ShutterBarProps {
  hint: string;
  sequence: ShotSequence;
  isCameraReady: boolean;
  isBusy: boolean;
  onShutterPress: () => void;
}

export const ShutterBar = ({
  hint,
  sequence,
  isCameraReady,
  isBusy,
  onShutterPress,
}: ShutterBarProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isShootAll, isRetaking, isSaving } = sequence;
  const lastPhoto = sequence.newPhotos.at(-1);

  return (
    <View style={styles.bar}>
      <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} isCentered>
        {hint}
      </AppText>
      <View style={styles.controls}>
        {isShootAll && (
          <LabeledIconButton
            color="text"
            style={styles.tile}
            icon="camera-retake-outline"
            label={t('camera.retake')}
            isDisabled={isBusy || isSaving || isRetaking || !lastPhoto}
            onPress={() => lastPhoto && sequence.startRetake(lastPhoto)}
          />
        )}
        <Touchable
          aria-label={t('camera.takePhoto')}
          isDisabled={isBusy || !isCameraReady}
          onPress={onShutterPress}
          style={styles.shutterRing}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        {isShootAll && (
          <LabeledIconButton
            color="text"
            style={styles.tile}
            icon={isRetaking ? 'check' : 'skip-next-outline'}
            label={t(isRetaking ? 'camera.keep' : 'camera.skip')}
            isDisabled={isBusy}
            onPress={isRetaking ? sequence.cancelRetake : sequence.skipSlot}
          />
        )}
      </View>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xxl,
    },
    shutterRing: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: SHUTTER_RING_WIDTH,
      borderWidth: SHUTTER_RING_WIDTH,
      borderRadius: SHUTTER_SIZE / 2,
      borderColor: colors.onPhoto,
    },
    shutterDisc: { flex: 1, borderRadius: SHUTTER_SIZE / 2, backgroundColor: colors.onPhoto },
    tile: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.button,
      backgroundColor: colors.card,
    },
  });
