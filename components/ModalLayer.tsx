import type { ReactNode } from 'react';
import { Modal, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { useBlockingActivity } from '../hooks/useBlockingActivity';

interface ModalLayerProps {
  isVisible: boolean;
  label: string;
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  onDismiss?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under dialogs and sheets. */
export const ModalLayer = ({
  isVisible,
  label,
  onRequestClose,
  onDismiss,
  style,
  children,
}: ModalLayerProps) => {
  const { colors } = useTheme();
  useBlockingActivity(isVisible);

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
      <View
        onAccessibilityEscape={onRequestClose}
        style={[styles.layer, { backgroundColor: colors.backdrop }, style]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center' },
});
