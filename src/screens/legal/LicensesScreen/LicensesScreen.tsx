import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Screen } from '@/src/components/layout/Screen';
import { AppText } from '@/src/components/text/AppText';
import { licenses } from '@/src/data/licenses';
import type { RootScreenProps } from '@/src/navigation/routes';

import { LicenseCard } from './LicenseCard';

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('legal.licenses.title')} onBack={navigation.goBack} />}>
      <AppText variant="bodyStrong">{t('legal.licenses.summary')}</AppText>
      {licenses.map((license) => (
        <LicenseCard key={license.id} license={license} />
      ))}
    </Screen>
  );
}
