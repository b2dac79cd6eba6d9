import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme/tokens';

import { Chip } from './Chip';
import type { SingleSelectProps } from './types';

interface ChipGroupProps<Value> extends SingleSelectProps<Value> {
  /** Scrolls one row sideways instead of wrapping. */
  horizontal?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  horizontal = false,
}: ChipGroupProps<Value>): ReactElement {
  const { isTablet } = useScreenLayout();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip(chipX: number): void {
    scrollRef.current?.scrollTo({ x: Math.max(chipX - spacing.xxl, 0), animated: false });
  }

  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !horizontal && styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) => {
            if (option.value === value) scrollToChip(nativeEvent.layout.x);
          }}
        />
      ))}
    </View>
  );

  return horizontal ? (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, !isTablet && styles.edgeToEdge]}
      contentContainerStyle={!isTablet && styles.edgeToEdgeContent}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  // Runs under the screen margins, so that a partly visible chip shows that the row scrolls.
  edgeToEdge: { marginHorizontal: -spacing.xl },
  edgeToEdgeContent: { paddingHorizontal: spacing.xl },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});
