import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AtlasLinkRow } from '@/src/components/atlas/AtlasLinkRow';
import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getHardestItems } from '@/src/features/progress/hardestItems';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { Learner } from '@/src/types/learner';

import { useStyles } from './ProgressScreen-styles';

export const HardestItemsCard = memo(function HardestItemsCard({
  progress,
  unlockedSkills,
}: Pick<Learner, 'progress' | 'unlockedSkills'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openDestination = useOpenDestination();
  const items = getHardestItems(progress.items, unlockedSkills);

  return (
    <Card style={styles.columnCard}>
      <SectionLabel>{t('progress.hardest.title')}</SectionLabel>
      {items.map(({ id, countryId, skill, lapses }) => (
        <AtlasLinkRow
          key={id}
          countryId={countryId}
          subtitle={t('progress.hardest.detail', {
            skill: t(`atlas.mastery.skills.${skill}`),
            count: lapses,
          })}
        />
      ))}
      {items.length > 0 ? (
        <Button
          label={t('progress.hardest.practice')}
          onPress={() =>
            openDestination({ type: 'session', request: { mode: 'drill', topics: items } })
          }
          style={styles.cardAction}
        />
      ) : (
        <AppText color="textMuted">{t('progress.hardest.empty')}</AppText>
      )}
    </Card>
  );
});
