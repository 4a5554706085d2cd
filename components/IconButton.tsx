import { StyleSheet } from 'react-native';

import { type ColorToken, MIN_TOUCH_TARGET } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorToken;
  /** Draws a disc of this colour behind the icon. */
  fill?: ColorToken;
  iconSize?: number;
}

export const IconButton = ({
  icon,
  label,
  color = 'primary',
  fill,
  iconSize,
  style,
  ...touchableProps
}: IconButtonProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      haptic="light"
      {...touchableProps}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TOUCH_TARGET / 2 },
});
