import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { defineStyles } from '@/src/theme/defineStyles';

import type { SingleSelectProps } from './types';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>): ReactElement {
  const styles = useStyles();
  const isRow = !useScreenLayout().isLargeText;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isRow && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isRow && styles.rowSegment, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              align="center"
              color={isSelected ? 'textOnFill' : 'textHeading'}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  track: {
    padding: spacing.xs,
    borderRadius: radius.control + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  rowSegment: { flex: 1 },
  selected: { backgroundColor: colors.primary },
}));
