import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { Icon, type IconName } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { defineStyles } from '@/src/theme/defineStyles';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A chip with `selected` is a radio button; one without it is a plain button. */
  selected?: boolean;
  /** Shown after the label. */
  icon?: IconName;
  onLayout?: ViewProps['onLayout'];
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  onLayout,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = selected ? 'textOnFill' : 'textHeading';

  return (
    <AppPressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={ariaLabel}
      aria-checked={selected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <AppText variant="bodyStrong" color={contentColor} style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
      </View>
    </AppPressable>
  );
}

const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  touchTarget: { minHeight: size.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.indicator, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
