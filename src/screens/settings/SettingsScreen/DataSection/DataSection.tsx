import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '@/src/screens/settings/SettingsScreen/SettingsSection';

import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { ResetRow } from './ResetRow';

export function DataSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.data.title')}>
      <ExportRow />
      <ImportRow />
      <ResetRow />
    </SettingsSection>
  );
}
