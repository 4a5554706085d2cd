import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../constants/theme';

export const ChipRow = (viewProps: Omit<ViewProps, 'style'>) => (
  <View {...viewProps} style={styles.row} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
