import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { Icon, type IconName } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { DISABLED_OPACITY, size, spacing } from '@/src/theme/tokens';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown before the text, such as a flag; hidden while `isLargeText` is set. */
  left?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron of a pressable row; `false` removes it. */
  right?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** Has no horizontal padding of its own: place it in a `Card`. */
export function ListRow({
  title,
  subtitle,
  icon,
  left,
  value,
  right,
  destructive = false,
  disabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useScreenLayout();
  const titleColor = destructive ? 'textError' : 'textHeading';
  const valueText = value !== undefined && (
    <AppText color="textMuted" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color={titleColor} />}
      {!isLargeText && left}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {right ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );

  return onPress ? (
    <AppPressable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
      {...accessibilityProps}
    >
      {content}
    </AppPressable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  disabled: { opacity: DISABLED_OPACITY },
});
