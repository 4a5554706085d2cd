import { CameraView } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { type Dispatch, type ReactNode, type Ref, type SetStateAction, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { MIN_TOUCH_TARGET, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../contexts/ThemeContext';

/**
 * The sensor's shape. iOS crops a photo to its preview and Android does not, so only a preview of
 * this shape shows exactly what both capture.
 */
export const VIEWFINDER_ASPECT_RATIO = 3 / 4;

export type CameraStatus = 'starting' | 'ready' | 'failed';

interface ViewfinderProps {
  cameraRef: Ref<CameraView>;
  status: CameraStatus;
  onStatusChange: Dispatch<SetStateAction<CameraStatus>>;
  /** Drawn over the preview and clipped to it. */
  guides: ReactNode;
  /** Absolutely positioned controls, centred on the preview unless they set an edge. */
  children: ReactNode;
}

export const Viewfinder = ({
  cameraRef,
  status,
  onStatusChange,
  guides,
  children,
}: ViewfinderProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);

  if (status === 'failed') {
    return (
      <View key="failure" style={styles.failure}>
        <Notice
          kind="error"
          icon="camera-off-outline"
          title={t('camera.unavailable.title')}
          message={t('camera.unavailable.message')}
        />
        <Button label={t('common.tryAgain')} onPress={() => onStatusChange('starting')} />
      </View>
    );
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrameWidth(Math.min(layout.width, layout.height * VIEWFINDER_ASPECT_RATIO))
      }
    >
      <View style={[styles.frame, { width: frameWidth }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraView
            ref={cameraRef}
            facing="back"
            ratio="4:3"
            responsiveOrientationWhenOrientationLocked
            // The library can report ready after a mount error.
            onCameraReady={() =>
              onStatusChange((current) => (current === 'failed' ? current : 'ready'))
            }
            onMountError={() => onStatusChange('failed')}
            style={styles.preview}
          />
        </View>
        {guides}
        <LinearGradient
          colors={['transparent', colors.photoScrim]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.controlScrim}
        />
      </View>
      {status === 'starting' && <Spinner size="large" />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', aspectRatio: VIEWFINDER_ASPECT_RATIO, overflow: 'hidden' },
  preview: { flex: 1 },
  controlScrim: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_TARGET + SPACING.lg,
    height: '100%',
    opacity: 0.3,
  },
  failure: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
});
