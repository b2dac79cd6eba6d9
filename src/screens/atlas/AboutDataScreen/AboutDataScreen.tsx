import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Screen } from '@/src/components/layout/Screen';
import { ListRow } from '@/src/components/list/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { DATA_SOURCES, FACTS_CHECKED_DATE } from '@/src/data/sources';
import type { RootScreenProps } from '@/src/navigation/routes';

const TOPICS = ['facts', 'countries', 'boundaries', 'flags', 'stories'] as const;

export function AboutDataScreen({ navigation }: RootScreenProps<'AboutData'>): ReactElement {
  const { t, i18n } = useTranslation();
  const date = parseISO(FACTS_CHECKED_DATE).toLocaleDateString(i18n.language, {
    dateStyle: 'long',
  });

  return (
    <Screen header={<ScreenHeader title={t('atlas.about.title')} onBack={navigation.goBack} />}>
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <AppText variant="cardTitle" role="heading">
            {t(`atlas.about.topics.${topic}.title`)}
          </AppText>
          <AppText>{t(`atlas.about.topics.${topic}.text`, { date })}</AppText>
        </Card>
      ))}
      <Card>
        <AppText variant="cardTitle" role="heading">
          {t('atlas.about.sources')}
        </AppText>
        {DATA_SOURCES.map(({ name, usage, license, website }) => (
          <ListRow
            key={name}
            accessible
            title={name}
            subtitle={t('atlas.about.sourceDetails', {
              usage: t(`atlas.about.usages.${usage}`),
              license,
              website,
            })}
          />
        ))}
      </Card>
    </Screen>
  );
}
