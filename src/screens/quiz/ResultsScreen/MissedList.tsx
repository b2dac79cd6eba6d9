import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AtlasLinkRow } from '@/src/components/atlas/AtlasLinkRow';
import { Card } from '@/src/components/card/Card';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getCountry } from '@/src/data/countries';
import type { Question } from '@/src/types/quiz';

import { useStyles } from './ResultsScreen-styles';

export function MissedList({ questions }: { questions: Question[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const countryIds = [...new Set(questions.map((question) => question.countryId))];

  return (
    <Card style={styles.missedList}>
      <SectionLabel>{t('results.missed', { count: countryIds.length })}</SectionLabel>
      {countryIds.map((countryId) => (
        <AtlasLinkRow
          key={countryId}
          countryId={countryId}
          subtitle={getCountry(countryId).capital}
        />
      ))}
    </Card>
  );
}
