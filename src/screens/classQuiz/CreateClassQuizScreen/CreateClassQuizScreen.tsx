import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { Notice } from '@/src/components/feedback/Notice';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';
import { ClassQuizCard } from '@/src/components/quiz/ClassQuizCard';
import { PracticeFields } from '@/src/components/quiz/PracticeFields';
import { ScopeMap } from '@/src/components/quiz/ScopeMap';
import { AreaPicker } from '@/src/components/selection/AreaPicker';
import { SegmentedField } from '@/src/components/selection/SegmentedField';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { SEED_RANGE } from '@/src/features/classQuiz/classCode';
import { isProMode } from '@/src/features/entitlement/access';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { pickIndex } from '@/src/features/random/random';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { useServices } from '@/src/hooks/useStores';
import type { RootScreenProps } from '@/src/navigation/routes';
import { PRACTICE_MODES, type ClassQuiz } from '@/src/types/quiz';

import { ShareCodeButton } from './ShareCodeButton';

export function CreateClassQuizScreen({
  navigation,
}: RootScreenProps<'CreateClassQuiz'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useScreenLayout();
  const { random } = useServices();
  const openDestination = useOpenDestination();
  const [quiz, setQuiz] = useState<ClassQuiz>(() => ({
    mode: 'capital',
    direction: 'countryToCapital',
    questionCount: 10,
    scope: { type: 'world' },
    seed: pickIndex(SEED_RANGE, random),
  }));

  return (
    <Screen
      wide
      header={<ScreenHeader title={t('classQuiz.create.title')} onBack={navigation.goBack} />}
      footer={<ShareCodeButton quiz={quiz} />}
    >
      <Columns
        left={
          <>
            <SegmentedField
              label={t('classQuiz.create.mode')}
              options={PRACTICE_MODES.map((mode) => ({ value: mode, label: t(`mode.${mode}`) }))}
              value={quiz.mode}
              onChange={(mode) => setQuiz({ ...quiz, mode })}
            />
            {isProMode(quiz.mode) && (
              <Notice icon="lock-closed" message={t('classQuiz.create.needsPro')} />
            )}
            <PracticeFields value={quiz} onChange={setQuiz} />
            <SectionLabel>{t('setup.scope.label')}</SectionLabel>
            <AreaPicker value={quiz.scope} onChange={(scope) => setQuiz({ ...quiz, scope })} />
          </>
        }
        right={
          <>
            {isTablet && <ScopeMap countryIds={getAreaCountryIds(quiz.scope)} />}
            <ClassQuizCard quiz={quiz}>
              <Button
                label={t('classQuiz.create.try')}
                variant="secondary"
                onPress={() =>
                  openDestination({ type: 'session', request: { mode: 'class', quiz } })
                }
              />
            </ClassQuizCard>
          </>
        }
      />
    </Screen>
  );
}
