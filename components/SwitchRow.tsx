import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the system control alone is under 44 points high. */
export const SwitchRow = ({ value, onChange, ...rowProps }: SwitchRowProps) => {
  const styles = useThemedStyles(createStyles);
  const thumbPosition = {
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: 150,
  } as const;

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      haptic="light"
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: THUMB_SIZE / 2 + TRACK_PADDING,
      backgroundColor: colors.inputBorder,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: THUMB_SIZE / 2,
      backgroundColor: colors.onPhoto,
    },
  });
