import type { ReactElement } from 'react';

import { LegalDocument } from '@/src/screens/legal/LegalDocument';

export function TermsScreen(): ReactElement {
  return <LegalDocument name="terms" />;
}
