import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DoubleTapGuard } from '@/src/components/layout/DoubleTapGuard';

/** The `screenLayout` of a stack: a double tap that opens or uncovers a screen presses nothing on it. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <>
      {children}
      <FocusGuard />
    </>
  );
}

function FocusGuard(): ReactElement | null {
  return useIsFocused() ? <DoubleTapGuard /> : null;
}
