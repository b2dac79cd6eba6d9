import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/list/ListRow';
import { useServices } from '@/src/hooks/useStores';

import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices();

  return (
    <SettingsSection title={t('settings.about.title')}>
      <ListRow
        icon="earth-outline"
        title={t('atlas.about.title')}
        onPress={() => navigation.navigate('AboutData')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="document-text-outline"
        title={t('legal.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        icon="code-slash-outline"
        title={t('legal.licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
      <ListRow
        accessible
        icon="information-circle-outline"
        title={t('settings.about.version')}
        value={appVersion}
      />
    </SettingsSection>
  );
}
