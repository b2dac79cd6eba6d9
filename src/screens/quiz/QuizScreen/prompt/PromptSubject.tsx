import type { ReactElement } from 'react';

import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

/** The most characters of title type that fit one line of the narrowest phone. */
const MAX_TITLE_LENGTH = 13;

/** The country or capital that a question asks about. */
export function PromptSubject({ children }: { children: string }): ReactElement {
  const { isLargeText, isTablet } = useScreenLayout();
  const fitsAsTitle = isTablet || (!isLargeText && children.length <= MAX_TITLE_LENGTH);

  return (
    <AppText variant={fitsAsTitle ? 'title' : 'heading'} align="center">
      {children}
    </AppText>
  );
}
