import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** An inset group of rows with separators between them. */
export const ListGroup = ({ title, footnote, children }: ListGroupProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="label" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.rows}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separator}>{row}</View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    group: { gap: SPACING.sm },
    title: {
      marginTop: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      color: colors.textSecondary,
      fontSize: 13,
      textTransform: 'uppercase',
    },
    rows: { borderRadius: 10, backgroundColor: colors.card, boxShadow: shadows.small },
    separator: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
    footnote: { paddingHorizontal: SPACING.lg },
  });
