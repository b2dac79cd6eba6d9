import { type ReactElement, useState } from 'react';

import type { DevServices } from '@/dev/loadDevServices';
import { AppPressable } from '@/src/components/button/AppPressable';
import { Button } from '@/src/components/button/Button';
import { Dialog } from '@/src/components/dialog/Dialog';
import { Icon } from '@/src/components/icon/Icon';
import { defineStyles } from '@/src/theme/defineStyles';

import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';

interface DevPanelProps {
  services: DevServices;
  /** Remounts the app, so that it reads the clock and storage again. */
  onRelaunch: () => void;
}

export function DevPanel({ services, onRelaunch }: DevPanelProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function relaunchApp(): void {
    setIsOpen(false);
    onRelaunch();
  }

  return (
    <>
      <AppPressable
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        style={styles.launcher}
      >
        <Icon name="construct" size={12} />
      </AppPressable>
      <Dialog visible={isOpen} title="Developer panel" onDismiss={() => setIsOpen(false)}>
        <BillingSection billing={services.billing} />
        <ClockSection clock={services.clock} onChange={relaunchApp} />
        <DataSection services={services} onChange={relaunchApp} />
        <Button label="Close panel" onPress={() => setIsOpen(false)} />
      </Dialog>
    </>
  );
}

const useStyles = defineStyles(({ colors, radius, size, spacing }) => ({
  // Narrower than the screen margin, so that it covers none of the app's controls.
  launcher: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.lg,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.border,
  },
}));
