import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Stretches buttons across one row, and wraps them when their labels do not fit. */
export const ButtonRow = ({ children }: ButtonRowProps) => (
  <View style={styles.row}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
