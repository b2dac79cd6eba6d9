import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import type { IconName } from '@/src/components/icon/Icon';
import { IconTile } from '@/src/components/icon/IconTile';
import { ProgressBar } from '@/src/components/stats/ProgressBar';
import { AppText } from '@/src/components/text/AppText';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { getAchievementScore } from '@/src/features/achievements/achievements';
import { getRatio } from '@/src/features/progress/scores';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Learner } from '@/src/types/learner';
import { ACHIEVEMENT_IDS, type AchievementId, type Score } from '@/src/types/progress';

import { useStyles } from './ProgressScreen-styles';

const ICONS: Record<AchievementId, IconName> = {
  firstSession: 'footsteps',
  weekStreak: 'flame',
  monthStreak: 'bonfire',
  continentMastered: 'earth',
  allCapitalsMastered: 'ribbon',
  perfectDaily: 'star',
};

export const AchievementsCard = memo(function AchievementsCard({
  progress,
  unlockedSkills,
}: Pick<Learner, 'progress' | 'unlockedSkills'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTwoColumn, isLargeText } = useScreenLayout();
  const regularColumnCount = isTwoColumn ? 6 : 3;
  const columnCount = isLargeText ? Math.ceil(regularColumnCount / 2) : regularColumnCount;

  return (
    <Card>
      <SectionLabel>{t('progress.achievements.title')}</SectionLabel>
      <View style={styles.achievementGrid}>
        {ACHIEVEMENT_IDS.map((id) => (
          <View key={id} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
            <AchievementTile
              id={id}
              isUnlocked={progress.achievements.some((achievement) => achievement.id === id)}
              {...getAchievementScore(id, progress, unlockedSkills)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
});

interface AchievementTileProps extends Score {
  id: AchievementId;
  isUnlocked: boolean;
}

function AchievementTile({ id, isUnlocked, score, total }: AchievementTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`achievement.name.${id}`);
  const label = isUnlocked
    ? t('progress.achievements.unlocked', { name })
    : t('progress.achievements.locked', { name, score, total });

  return (
    <View accessible aria-label={label} style={styles.achievement}>
      <IconTile icon={ICONS[id]} tone={isUnlocked ? 'accent' : 'muted'} />
      <AppText
        variant="captionStrong"
        color={isUnlocked ? 'textHeading' : 'textMuted'}
        align="center"
      >
        {name}
      </AppText>
      {!isUnlocked && (
        <View aria-hidden style={styles.achievementProgress}>
          <ProgressBar
            progress={getRatio({ score, total })}
            label={name}
            style={styles.achievementBar}
          />
          <AppText variant="caption">{t('progress.fraction', { score, total })}</AppText>
        </View>
      )}
    </View>
  );
}
