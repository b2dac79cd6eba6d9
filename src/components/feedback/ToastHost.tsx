import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon, type IconName } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { defineStyles } from '@/src/theme/defineStyles';
import { spacing, TRANSITION_DURATION_MS } from '@/src/theme/tokens';

const SLIDE_ANIMATION = { type: 'timing', duration: TRANSITION_DURATION_MS } as const;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  info: (toast) => <ToastMessage icon="information-circle" toast={toast} />,
  success: (toast) => <ToastMessage icon="checkmark-circle" toast={toast} />,
  error: (toast) => <ToastMessage icon="alert-circle" toast={toast} />,
};

/** Displays the messages passed to `showToast`. Render it once, after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
    />
  );
}

interface ToastMessageProps {
  icon: IconName;
  toast: ToastConfigParams<unknown>;
}

function ToastMessage({ icon, toast }: ToastMessageProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden={!toast.isVisible} style={styles.toast}>
      <Icon name={icon} color="textOnInverse" />
      <AppText variant="bodyStrong" color="textOnInverse" style={styles.text}>
        {toast.text1}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, size }) => ({
  toast: {
    // The toast overlaps the screen header, whose buttons must stay usable.
    pointerEvents: 'none',
    maxWidth: size.oneColumnWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
  },
  text: { flexShrink: 1 },
}));
