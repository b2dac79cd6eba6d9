import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { SwitchRow } from '@/src/components/list/SwitchRow';
import { SegmentedControl } from '@/src/components/selection/SegmentedControl';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { countPracticeQuestions, getPracticeSkills } from '@/src/features/quiz/practice';
import { getScopeTopics } from '@/src/features/quiz/scope';
import { useLearner } from '@/src/hooks/useLearner';
import {
  CAPITAL_DIRECTIONS,
  QUESTION_COUNTS,
  type CapitalDirection,
  type PracticeMode,
  type QuestionCount,
} from '@/src/types/quiz';

import { ScopeField } from './ScopeField';
import { useStyles } from './SessionSetupScreen-styles';
import { SetupLayout } from './SetupLayout';
import { useScope } from './useScope';

export function PracticeSetup({ mode }: { mode: PracticeMode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const learner = useLearner();
  const [direction, setDirection] = useState<CapitalDirection>('countryToCapital');
  const [questionCount, setQuestionCount] = useState<QuestionCount>(10);
  const [isTyped, setIsTyped] = useState(false);
  const weakCount = getScopeTopics(
    { type: 'weakSpots' },
    getPracticeSkills(mode, direction),
    learner,
  ).length;
  const [scope, setScope] = useScope(weakCount);
  const request = { mode, direction, scope, questionCount, isTyped };

  return (
    <SetupLayout
      request={request}
      startLabel={t('setup.start', { count: countPracticeQuestions(request, learner) })}
      scopeField={
        <ScopeField scope={scope} plan={learner.plan} weakCount={weakCount} onChange={setScope} />
      }
    >
      {mode === 'capital' && (
        <>
          <SectionLabel>{t('setup.direction.label')}</SectionLabel>
          <SegmentedControl
            label={t('setup.direction.label')}
            options={CAPITAL_DIRECTIONS.map((value) => ({
              value,
              label: t(`setup.direction.${value}`),
            }))}
            value={direction}
            onChange={setDirection}
          />
        </>
      )}
      <SectionLabel>{t('setup.questionCount')}</SectionLabel>
      <SegmentedControl
        label={t('setup.questionCount')}
        options={QUESTION_COUNTS.map((value) => ({ value, label: String(value) }))}
        value={questionCount}
        onChange={setQuestionCount}
      />
      {mode !== 'map' && (
        <Card style={styles.switchCard}>
          <SwitchRow
            title={t('setup.typed')}
            subtitle={t('setup.typedHint')}
            value={isTyped}
            onValueChange={setIsTyped}
          />
        </Card>
      )}
    </SetupLayout>
  );
}
