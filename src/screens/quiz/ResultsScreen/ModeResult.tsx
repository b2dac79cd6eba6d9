import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { DailyResultView } from '@/src/components/daily/DailyResultView';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getDailyResult } from '@/src/features/daily/dailyResults';
import type { SessionSummary } from '@/src/features/quiz/summary';
import { useProgress } from '@/src/hooks/useProgress';

import { ClassResult } from './ClassResult';
import { HighlightCard } from './HighlightCard';
import { PlacementResult } from './PlacementResult';

/** The part of the results that only some modes have. */
export function ModeResult({ summary }: { summary: SessionSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { dailyResults } = useProgress();
  const { request, session, score, previousTimedBest } = summary;

  switch (request.mode) {
    case 'timed':
      return (
        <HighlightCard
          icon="timer"
          label={
            score > previousTimedBest
              ? t('results.timed.newBest')
              : t('results.timed.best', { score: previousTimedBest })
          }
          title={t('results.timed.score', { score })}
        />
      );
    case 'daily':
      return (
        <Card>
          <SectionLabel>{t('mode.daily')}</SectionLabel>
          <DailyResultView result={getDailyResult(dailyResults, session.scope)} />
        </Card>
      );
    case 'placement':
      return <PlacementResult answers={session.answers} />;
    case 'class':
      return <ClassResult quiz={request.quiz} score={score} total={summary.total} />;
    default:
      return null;
  }
}
