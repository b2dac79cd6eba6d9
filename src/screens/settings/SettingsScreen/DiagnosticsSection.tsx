import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/list/ListRow';
import { SwitchRow } from '@/src/components/list/SwitchRow';
import { useStoreState } from '@/src/hooks/useStores';

import { SettingsSection } from './SettingsSection';

export function DiagnosticsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, updateSettings } = useStoreState('settings', (state) => state);

  return (
    <SettingsSection title={t('diagnostics.title')}>
      <SwitchRow
        icon="bug-outline"
        title={t('diagnostics.enabled')}
        subtitle={t('diagnostics.enabledHint')}
        value={settings.diagnosticsEnabled}
        onValueChange={(diagnosticsEnabled) => updateSettings({ diagnosticsEnabled })}
      />
      {settings.diagnosticsEnabled && (
        <ListRow
          icon="list-outline"
          title={t('diagnostics.view')}
          onPress={() => navigation.navigate('Diagnostics')}
        />
      )}
    </SettingsSection>
  );
}
