import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';

export const BatchList = <Row,>(listProps: FlashListProps<Row>) => (
  <View style={styles.column}>
    <FlashList
      // The header grows and shrinks in place, which must push the rows instead of scrolling.
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  </View>
);

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { padding: SPACING.lg },
});
