import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/card/Card';
import { ListRow } from '@/src/components/list/ListRow';
import { selectPlacementTopics } from '@/src/features/coaching/placement';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { Learner } from '@/src/types/learner';

export function ExtrasCard({ learner }: { learner: Learner }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDestination = useOpenDestination();
  const hasPlacement = useMemo(() => selectPlacementTopics(learner).length > 0, [learner]);

  return (
    <Card>
      {hasPlacement && (
        <ListRow
          icon="play-forward-outline"
          title={t('mode.placement')}
          subtitle={t('home.placementHint')}
          onPress={() => openDestination({ type: 'session', request: { mode: 'placement' } })}
        />
      )}
      <ListRow
        icon="people-outline"
        title={t('mode.class')}
        subtitle={t('classQuiz.hint')}
        onPress={() => navigation.navigate('JoinClassQuiz')}
      />
    </Card>
  );
}
