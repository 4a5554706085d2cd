import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorToken, COMPACT_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface LabeledIconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName | ReactElement;
  label: string;
  color?: ColorToken;
}

/** An icon above a short label. */
export const LabeledIconButton = ({
  icon,
  label,
  color = 'textSecondary',
  style,
  ...touchableProps
}: LabeledIconButtonProps) => (
  <Touchable aria-label={label} haptic="light" {...touchableProps} style={[styles.button, style]}>
    {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
    <AppText variant="caption" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
});
