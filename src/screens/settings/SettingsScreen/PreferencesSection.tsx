import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/src/components/list/SwitchRow';
import { SegmentedControl } from '@/src/components/selection/SegmentedControl';
import { useStoreState } from '@/src/hooks/useStores';
import { THEME_PREFERENCES } from '@/src/types/settings';

import { SettingsSection } from './SettingsSection';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useStoreState('settings', (state) => state);
  const themeOptions = THEME_PREFERENCES.map((theme) => ({
    value: theme,
    label: t(`settings.appearance.themes.${theme}`),
  }));

  return (
    <SettingsSection title={t('settings.appearance.title')}>
      <SegmentedControl
        label={t('settings.appearance.theme')}
        options={themeOptions}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <SwitchRow
        icon="contrast-outline"
        title={t('settings.appearance.highContrast')}
        subtitle={t('settings.appearance.highContrastHint')}
        value={settings.highContrast}
        onValueChange={(highContrast) => updateSettings({ highContrast })}
      />
      <SwitchRow
        icon="pulse-outline"
        title={t('settings.appearance.haptics')}
        subtitle={t('settings.appearance.hapticsHint')}
        value={settings.hapticsEnabled}
        onValueChange={(hapticsEnabled) => updateSettings({ hapticsEnabled })}
      />
    </SettingsSection>
  );
}
