import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export const ListRow = ({
  label,
  icon,
  description,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  isDestructive = false,
  isDisabled,
}: ListRowProps) => {
  const content = (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <AppText color={isDestructive ? 'error' : 'text'} style={styles.label}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={styles.value}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      haptic="light"
      onPress={onPress}
      isDisabled={isDisabled}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1, fontSize: 17 },
  value: { flexShrink: 1 },
});
