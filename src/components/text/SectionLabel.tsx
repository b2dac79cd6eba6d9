import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" role="heading">
      {children}
    </AppText>
  );
}
