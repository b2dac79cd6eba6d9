import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { Icon, type IconName } from '@/src/components/icon/Icon';
import { IconTile } from '@/src/components/icon/IconTile';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { defineStyles } from '@/src/theme/defineStyles';

interface OptionCardProps {
  title: string;
  /** Stays legible while the card is disabled, so it can give the reason. */
  subtitle?: string;
  icon?: IconName;
  /** Shown before the radio mark, such as a price. */
  right?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  subtitle,
  icon,
  right,
  selected,
  disabled = false,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();

  return (
    <AppPressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected]}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={disabled ? 'muted' : 'primary'} />}
      <View style={styles.text}>
        <AppText variant="cardTitle" color={disabled ? 'textMuted' : 'textHeading'}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {right}
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={disabled ? 'border' : 'textHeading'}
      />
    </AppPressable>
  );
}

const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + size.border,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // The thicker border takes its width from the padding, so the content does not move.
  selected: { padding: spacing.md, borderWidth: 1 + size.border, borderColor: colors.indicator },
  text: { flex: 1 },
}));
