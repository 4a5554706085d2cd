import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  /** Short text opposite the title, such as a count. */
  detail?: string;
}

export const Card = ({ title, detail, style, children, ...viewProps }: CardProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadows.medium,
    },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
    title: { flexShrink: 1 },
  });
