import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { defineStyles } from '@/src/theme/defineStyles';
import { useTheme } from '@/src/theme/ThemeProvider';
import { DISABLED_OPACITY } from '@/src/theme/tokens';

import { AppPressable } from './AppPressable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: IconName;
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  style,
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = variant === 'primary' || variant === 'danger' ? 'textOnFill' : 'textHeading';

  return (
    <AppPressable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {loading && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={20} color={contentColor} />}
      <AppText variant="button" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: colors.outline,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  danger: { backgroundColor: colors.error },
  text: { minHeight: size.touchTarget, borderWidth: 0 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
