import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { spacing } from '@/src/theme/tokens';

/** In screen heights. The default of 21 would mount all 197 countries. */
const RENDER_WINDOW_SIZE = 7;
const INITIAL_ROW_COUNT = 14;

interface ListCardProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/** A `FlatList` on a card that fills the remaining height. Use inside `<Screen scroll={false}>`. */
export function ListCard<Item>(listProps: ListCardProps<Item>): ReactElement {
  return (
    <Card style={styles.card}>
      <FlatList
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
