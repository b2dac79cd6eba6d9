import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { showToast } from '@/src/components/feedback/showToast';
import { getNameInSentence } from '@/src/features/atlas/names';
import { findItem, listTopics } from '@/src/features/review/topics';
import { useLearner } from '@/src/hooks/useLearner';
import { useStoreState } from '@/src/hooks/useStores';
import type { Country } from '@/src/types/country';

export function PracticeButton({ country }: { country: Country }): ReactElement {
  const { t } = useTranslation();
  const { progress, unlockedSkills } = useLearner();
  const requestPractice = useStoreState('progress', (state) => state.requestPractice);
  const topics = listTopics([country.id], unlockedSkills);
  const isRequested = topics.every((topic) => findItem(progress.items, topic)?.isRequested);

  function addToReviews(): void {
    requestPractice(topics);
    showToast(
      t('atlas.entry.practiceConfirmation', { name: getNameInSentence(country) }),
      'success',
    );
  }

  return isRequested ? (
    <Button
      label={t('atlas.entry.practiceRequested')}
      variant="secondary"
      icon="checkmark-circle"
      onPress={addToReviews}
    />
  ) : (
    <Button label={t('atlas.entry.practice')} onPress={addToReviews} />
  );
}
