import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../contexts/ThemeContext';
import { useBlockingActivity } from '../hooks/useBlockingActivity';

interface ModalLayerProps {
  isVisible: boolean;
  /** For a layer that background work can open at any time, even over a sheet or a picker. */
  isTopmost?: boolean;
  label: string;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  onDismiss?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under dialogs and sheets. */
export const ModalLayer = ({
  isVisible,
  isTopmost = false,
  label,
  onRequestClose,
  onDismiss,
  style,
  children,
}: ModalLayerProps) => {
  const { colors } = useTheme();
  useBlockingActivity(isVisible);
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  const layer = (
    <View
      onAccessibilityEscape={onRequestClose}
      style={[styles.layer, { backgroundColor: colors.modalScrim }, style]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onRequestClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );

  // iOS refuses to present a Modal while anything else is presented, and the refused Modal then
  // blocks every touch. An overlay attaches to the window without being presented.
  if (isTopmost && Platform.OS === 'ios') {
    return isVisible && <FullWindowOverlay>{layer}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      aria-label={label}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
      {layer}
    </Modal>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center' },
});
