import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { SwitchRow } from '@/src/components/list/SwitchRow';
import { PracticeFields } from '@/src/components/quiz/PracticeFields';
import { countPracticeQuestions, getPracticeSkills } from '@/src/features/quiz/practice';
import { getScopeTopics } from '@/src/features/quiz/scope';
import { useLearner } from '@/src/hooks/useLearner';
import type { PracticeMode, PracticeOptions } from '@/src/types/quiz';

import { ScopeField } from './ScopeField';
import { useStyles } from './SessionSetupScreen-styles';
import { SetupLayout } from './SetupLayout';
import { useScope } from './useScope';

export function PracticeSetup({ mode }: { mode: PracticeMode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const learner = useLearner();
  const [options, setOptions] = useState<PracticeOptions>({
    mode,
    direction: 'countryToCapital',
    questionCount: 10,
  });
  const [isTyped, setIsTyped] = useState(false);
  const skills = getPracticeSkills(mode, options.direction);
  const weakSpotCount = getScopeTopics({ type: 'weakSpots' }, skills, learner).length;
  const [scope, setScope] = useScope(weakSpotCount);
  const request = { ...options, scope, isTyped };

  return (
    <SetupLayout
      request={request}
      startLabel={t('setup.start', { count: countPracticeQuestions(request, learner) })}
      scopeTopics={getScopeTopics(scope, skills, learner)}
      scopeField={
        <ScopeField
          scope={scope}
          plan={learner.plan}
          weakSpotCount={weakSpotCount}
          onChange={setScope}
        />
      }
    >
      <PracticeFields value={options} onChange={setOptions} />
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
