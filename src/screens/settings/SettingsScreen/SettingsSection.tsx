import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/src/components/card/Card';
import { SectionLabel } from '@/src/components/text/SectionLabel';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </Card>
  );
}
