import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET } from '../constants/theme';
import { type HapticKind, playHaptic } from '../hooks/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  onPress: () => void;
  isDisabled?: boolean;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: minimum target size, pressed and disabled states, and a haptic. */
export const Touchable = ({
  onPress,
  isDisabled = false,
  haptic,
  style,
  ...pressableProps
}: TouchableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    disabled={isDisabled}
    onPress={() => {
      if (haptic) {
        playHaptic(haptic);
      }
      onPress();
    }}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
