import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { DailyMinutesField } from '@/src/components/plan/DailyMinutesField';
import { GoalField } from '@/src/components/plan/GoalField';
import {
  createPlanOptions,
  INITIAL_PLAN_DRAFT,
  isDraftComplete,
} from '@/src/features/plan/planDraft';
import { useStoreState } from '@/src/hooks/useStores';
import { renderScreenLayout } from '@/src/navigation/renderScreenLayout';

import { OnboardingStep, type StepName } from './OnboardingStep';
import { ReminderStep } from './ReminderStep';

// Each step is a route, so Android's back button and the iOS swipe return to the previous step.
const Steps = createNativeStackNavigator<Record<StepName, undefined>>();

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const savePlan = useStoreState('plan', (state) => state.savePlan);
  const [draft, setDraft] = useState(INITIAL_PLAN_DRAFT);
  const nextLabel = t('plan.onboarding.next');

  return (
    <Steps.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Steps.Screen name="goal">
        {({ navigation }) => (
          <OnboardingStep
            name="goal"
            scrollsOnResize={draft.goal !== 'all'}
            footer={
              <Button
                label={nextLabel}
                disabled={!isDraftComplete(draft)}
                onPress={() => navigation.navigate('minutes')}
              />
            }
          >
            <GoalField draft={draft} onChange={setDraft} />
          </OnboardingStep>
        )}
      </Steps.Screen>
      <Steps.Screen name="minutes">
        {({ navigation }) => (
          <OnboardingStep
            name="minutes"
            footer={<Button label={nextLabel} onPress={() => navigation.navigate('reminder')} />}
          >
            <DailyMinutesField draft={draft} onChange={setDraft} />
          </OnboardingStep>
        )}
      </Steps.Screen>
      <Steps.Screen name="reminder">
        {() => <ReminderStep onFinish={(time) => savePlan(createPlanOptions(draft, time))} />}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
