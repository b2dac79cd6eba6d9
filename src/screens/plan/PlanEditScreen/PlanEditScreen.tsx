import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { ConfirmDialog } from '@/src/components/dialog/ConfirmDialog';
import { showToast } from '@/src/components/feedback/showToast';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Columns } from '@/src/components/layout/Columns';
import { Screen } from '@/src/components/layout/Screen';
import { DailyMinutesField } from '@/src/components/plan/DailyMinutesField';
import { GoalField } from '@/src/components/plan/GoalField';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import {
  createPlanDraft,
  createPlanOptions,
  hasPlanChanges,
  isDraftComplete,
} from '@/src/features/plan/planDraft';
import { usePlan } from '@/src/hooks/usePlan';
import { useStoreState } from '@/src/hooks/useStores';
import type { RootScreenProps } from '@/src/navigation/routes';

export function PlanEditScreen({ navigation }: RootScreenProps<'PlanEdit'>): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const savePlan = useStoreState('plan', (state) => state.savePlan);
  const [draft, setDraft] = useState(() => createPlanDraft(plan));
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasPlanChanges(draft, plan), ({ data }) => setBlockedAction(data.action));

  // Leaves after the render in which the saved plan has turned `usePreventRemove` off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function saveDraft(): void {
    savePlan(createPlanOptions(draft, plan.reminderTime));
    showToast(t('plan.edit.saved'), 'success');
    setIsSaved(true);
  }

  function discardDraft(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Screen
      wide
      header={<ScreenHeader title={t('plan.edit.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('plan.edit.save')}
          disabled={!isDraftComplete(draft)}
          onPress={saveDraft}
        />
      }
    >
      <Columns
        left={
          <>
            <SectionLabel>{t('plan.goal.label')}</SectionLabel>
            <GoalField draft={draft} onChange={setDraft} />
          </>
        }
        right={
          <>
            <SectionLabel>{t('plan.minutes.label')}</SectionLabel>
            <DailyMinutesField draft={draft} onChange={setDraft} />
          </>
        }
      />
      <ConfirmDialog
        visible={blockedAction !== null}
        title={t('plan.edit.discardTitle')}
        message={t('plan.edit.discardMessage')}
        confirmLabel={t('plan.edit.discard')}
        cancelLabel={t('plan.edit.keepEditing')}
        destructive
        onConfirm={discardDraft}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
