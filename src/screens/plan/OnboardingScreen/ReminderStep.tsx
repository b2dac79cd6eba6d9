import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { showToast } from '@/src/components/feedback/showToast';
import { ReminderTimeRow } from '@/src/components/reminder/ReminderTimeRow';
import { DEFAULT_REMINDER_TIME } from '@/src/features/reminders/timeOfDay';
import { useRequestReminderPermission } from '@/src/hooks/useRequestReminderPermission';

import { OnboardingStep } from './OnboardingStep';

interface ReminderStepProps {
  onFinish: (reminderTime: string | null) => void;
}

export function ReminderStep({ onFinish }: ReminderStepProps): ReactElement {
  const { t } = useTranslation();
  const requestPermission = useRequestReminderPermission();
  const [time, setTime] = useState(DEFAULT_REMINDER_TIME);
  const [isRequesting, setIsRequesting] = useState(false);

  async function finishWithReminder(): Promise<void> {
    setIsRequesting(true);
    const isGranted = await requestPermission();
    if (!isGranted) showToast(t('reminders.deniedNotice'));
    onFinish(isGranted ? time : null);
  }

  return (
    <OnboardingStep
      name="reminder"
      footer={
        <>
          <Button
            label={t('plan.onboarding.remindMe')}
            loading={isRequesting}
            onPress={finishWithReminder}
          />
          <Button
            label={t('plan.onboarding.skipReminder')}
            variant="secondary"
            onPress={() => onFinish(null)}
          />
        </>
      }
    >
      <Card>
        <ReminderTimeRow time={time} onChange={setTime} />
      </Card>
    </OnboardingStep>
  );
}
