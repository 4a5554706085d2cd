import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorToken, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type NoticeKind = 'tip' | 'info' | 'error';

interface NoticeAppearance {
  icon: IconName;
  accent: ColorToken;
  fill: ColorToken;
  border: ColorToken;
}

const APPEARANCES: Record<NoticeKind, NoticeAppearance> = {
  tip: {
    icon: 'lightbulb-outline',
    accent: 'warning',
    fill: 'warningTint',
    border: 'warningBorder',
  },
  info: {
    icon: 'information-outline',
    accent: 'primary',
    fill: 'primaryTint',
    border: 'primaryTint',
  },
  error: { icon: 'alert-circle-outline', accent: 'error', fill: 'errorTint', border: 'errorTint' },
};

interface NoticeProps {
  kind?: NoticeKind;
  icon?: IconName;
  title?: string;
  message: string;
  /** Actions rendered below the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const Notice = ({ kind = 'tip', icon, title, message, children, style }: NoticeProps) => {
  const { colors } = useTheme();
  const appearance = APPEARANCES[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      style={[
        styles.panel,
        { backgroundColor: colors[appearance.fill], borderColor: colors[appearance.border] },
        style,
      ]}
    >
      <Icon name={icon ?? appearance.icon} size={20} color={appearance.accent} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="secondary">{message}</AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1, gap: SPACING.xs },
});
