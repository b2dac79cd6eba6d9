import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import {
  getPlacedAnswers,
  hasTooManyWrongChoices,
  selectPlacementTopics,
} from '@/src/features/coaching/placement';
import { useLearner } from '@/src/hooks/useLearner';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { Answer } from '@/src/types/session';

export function PlacementResult({ answers }: { answers: Answer[] }): ReactElement {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const hasNextRound = selectPlacementTopics(useLearner()).length > 0;

  return (
    <Card>
      <SectionLabel>{t('mode.placement')}</SectionLabel>
      <AppText variant="heading">
        {t('results.placement.placed', {
          count: getPlacedAnswers(answers).length,
          total: answers.length,
        })}
      </AppText>
      <AppText color="textMuted">
        {t(
          hasTooManyWrongChoices(answers)
            ? 'results.placement.guessedHint'
            : 'results.placement.placedHint',
        )}
      </AppText>
      {hasNextRound && (
        <Button
          label={t('results.placement.nextRound')}
          onPress={() =>
            openDestination({ type: 'session', request: { mode: 'placement' } }, 'replace')
          }
        />
      )}
    </Card>
  );
}
