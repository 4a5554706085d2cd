import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
}

export interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tabs` is a white container on the screen's surface; `radio` is a grey container inside a card. */
  kind?: 'tabs' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  kind = 'radio',
  style,
}: SegmentedControlProps<Value>) => {
  const styles = useThemedStyles(createStyles);
  const isTabs = kind === 'tabs';
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.container, isTabs && styles.tabContainer, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabs ? 'tab' : 'radio'}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            haptic="light"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      padding: 2,
      borderRadius: RADIUS.input + 2,
      backgroundColor: colors.field,
    },
    tabContainer: {
      padding: SPACING.xs,
      borderRadius: RADIUS.button,
      backgroundColor: colors.card,
      boxShadow: shadows.medium,
    },
    segment: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.input },
    selectedSegment: { backgroundColor: colors.primary },
  });
