import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { Flag } from '@/src/components/flag/Flag';
import { Icon } from '@/src/components/icon/Icon';
import { ListRow } from '@/src/components/list/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getCountry } from '@/src/data/countries';
import { getHardestItems } from '@/src/features/progress/hardestItems';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Destination } from '@/src/types/destination';
import type { Learner } from '@/src/types/learner';
import type { ReviewItem } from '@/src/types/review';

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
      {items.map((item) => (
        <HardestItemRow key={item.id} item={item} />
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

function HardestItemRow({ item }: { item: ReviewItem }): ReactElement {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();
  const { isLargeText } = useScreenLayout();
  const { countryId, skill, lapses } = item;
  const destination: Destination = { type: 'atlasEntry', countryId };
  const isLocked = !hasAccess(destination);
  const { name } = getCountry(countryId);
  const detail = t('progress.hardest.detail', {
    skill: t(`atlas.mastery.skills.${skill}`),
    count: lapses,
  });

  return (
    <ListRow
      title={name}
      subtitle={detail}
      left={!isLargeText && <Flag countryId={countryId} width={45} height={30} />}
      right={isLocked ? <Icon name="lock-closed" size={18} color="textMuted" /> : undefined}
      aria-label={isLocked ? t('progress.hardest.lockedRow', { name, detail }) : undefined}
      onPress={() => openDestination(destination)}
    />
  );
}
