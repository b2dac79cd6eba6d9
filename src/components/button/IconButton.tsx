import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/src/components/icon/Icon';
import { defineStyles } from '@/src/theme/defineStyles';
import { DISABLED_OPACITY } from '@/src/theme/tokens';

import { AppPressable } from './AppPressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  /** Draws a surface behind the icon, for use on top of a map or an image. */
  filled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} />
    </AppPressable>
  );
}

const useStyles = defineStyles(({ colors, radius, size }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: DISABLED_OPACITY },
}));
