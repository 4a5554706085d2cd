import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  SPACING,
  type Theme,
} from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useCameraSettings } from '../../../hooks/useCameraSettings';

const NEXT_TIMER_SECONDS = { 0: 3, 3: 10, 10: 0 } as const;

interface ToggleDiscProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onPress: () => void;
}

const ToggleDisc = ({ isOn, ...buttonProps }: ToggleDiscProps) => (
  <IconButton
    {...buttonProps}
    role="switch"
    aria-checked={isOn}
    fill={isOn ? 'primary' : 'photoScrim'}
    color={isOn ? 'onPrimary' : 'onPhoto'}
  />
);

interface CameraTogglesProps {
  onToggleOverlay: () => void;
}

export const CameraToggles = ({ onToggleOverlay }: CameraTogglesProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { cameraSettings, updateCameraSettings } = useCameraSettings();
  const { isGridVisible, isOverlayEnabled, timerSeconds: seconds } = cameraSettings;
  const isTimerOn = seconds > 0;

  return (
    <View style={styles.column}>
      <ToggleDisc
        icon="grid"
        label={t('camera.grid')}
        isOn={isGridVisible}
        onPress={() => updateCameraSettings({ isGridVisible: !isGridVisible })}
      />
      <Touchable
        aria-label={isTimerOn ? t('camera.timer.on', { seconds }) : t('camera.timer.off')}
        haptic="light"
        onPress={() => updateCameraSettings({ timerSeconds: NEXT_TIMER_SECONDS[seconds] })}
        style={[styles.timerDisc, isTimerOn && styles.activeTimerDisc]}
      >
        {isTimerOn ? (
          <AppText
            variant="bodyStrong"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t('camera.timer.badge', { seconds })}
          </AppText>
        ) : (
          <Icon name="timer-outline" color="onPhoto" />
        )}
      </Touchable>
      <ToggleDisc
        icon="layers-outline"
        label={t('camera.overlay.toggle')}
        isOn={isOverlayEnabled}
        onPress={onToggleOverlay}
      />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    column: { position: 'absolute', right: SPACING.sm, gap: SPACING.md },
    timerDisc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: MIN_TOUCH_TARGET / 2,
      backgroundColor: colors.photoScrim,
    },
    activeTimerDisc: { backgroundColor: colors.primary },
  });
