import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Screen } from '@/src/components/layout/Screen';
import { AppText } from '@/src/components/text/AppText';

export function LegalDocument({ name }: { name: 'privacy' | 'terms' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = t(`legal.${name}.sections`, { returnObjects: true });

  return (
    <Screen header={<ScreenHeader title={t(`legal.${name}.title`)} onBack={navigation.goBack} />}>
      <AppText variant="bodyStrong">{t(`legal.${name}.summary`)}</AppText>
      {sections.map(({ title, paragraphs }) => (
        <Card key={title}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
