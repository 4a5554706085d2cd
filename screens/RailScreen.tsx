import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Screen } from '../components/Screen';
import { SPACING } from '../constants/theme';
import { usePendingImport } from '../hooks/usePendingImport';
import { useRail } from '../hooks/useRail';
import type { Item } from '../types/item';
import { BottomBar } from './components/rail/BottomBar';
import { ItemCard } from './components/rail/ItemCard';
import { RailEmptyState } from './components/rail/RailEmptyState';
import { RailListHeader } from './components/rail/RailListHeader';
import { Wordmark } from './components/rail/Wordmark';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 180;

const renderItem: ListRenderItem<Item> = ({ item }) => <ItemCard item={item} />;

export const RailScreen = () => {
  const rail = useRail();
  const { width } = useWindowDimensions();
  usePendingImport();

  return (
    <Screen backControl="none" title={<Wordmark />}>
      <FlashList
        data={rail.visibleItems}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_COLUMN_WIDTH))}
        // New items go first, and must not be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={<RailListHeader rail={rail} />}
        ListEmptyComponent={<RailEmptyState rail={rail} />}
        contentContainerStyle={styles.list}
      />
      <BottomBar />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { padding: SPACING.md },
});
