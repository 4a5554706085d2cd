import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { CenteredHeading } from './CenteredHeading';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.panel}>
      <IconDisc icon={icon} />
      <CenteredHeading title={title} />
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.xxl,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    message: { lineHeight: 24 },
    action: { alignSelf: 'stretch', marginTop: SPACING.xs },
  });
