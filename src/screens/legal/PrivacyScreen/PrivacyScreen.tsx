import type { ReactElement } from 'react';

import { LegalDocument } from '@/src/screens/legal/LegalDocument';

export function PrivacyScreen(): ReactElement {
  return <LegalDocument name="privacy" />;
}
