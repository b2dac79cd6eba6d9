import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/src/components/badge/ProBadge';
import { AppText } from '@/src/components/text/AppText';
import { getSkillStatus, type SkillStatus } from '@/src/features/review/skillStatus';
import { findItem } from '@/src/features/review/topics';
import { useLearner } from '@/src/hooks/useLearner';
import { spacing } from '@/src/theme/tokens';
import { SKILLS } from '@/src/types/review';

import { ProgressBar } from './ProgressBar';

/** The learner's state and next review for each skill of one country. Place it in a `Card`. */
export function SkillMasteryList({ countryId }: { countryId: string }): ReactElement {
  const { t } = useTranslation();
  const { progress, unlockedSkills, now } = useLearner();

  return (
    <View style={styles.list}>
      {SKILLS.map((skill) => {
        const title = t(`atlas.mastery.skills.${skill}`);
        if (!unlockedSkills.includes(skill)) return <LockedSkillRow key={skill} title={title} />;

        const item = findItem(progress.items, { countryId, skill });
        return <SkillRow key={skill} title={title} status={getSkillStatus(item, now)} />;
      })}
    </View>
  );
}

function describeSchedule(t: TFunction, daysUntilReview: number | null): string {
  if (daysUntilReview === null) return t('atlas.mastery.unscheduled');
  if (daysUntilReview === 0) return t('atlas.mastery.dueToday');
  return t('atlas.mastery.dueLater', { count: daysUntilReview });
}

function SkillRow({ title, status }: { title: string; status: SkillStatus }): ReactElement {
  const { t } = useTranslation();
  const state = t(`atlas.mastery.states.${status.state}`);
  const schedule = describeSchedule(t, status.daysUntilReview);
  const isMastered = status.state === 'mastered';

  return (
    <View
      accessible
      aria-label={t('atlas.mastery.row', { skill: title, state, schedule })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{schedule}</AppText>
      </View>
      <View aria-hidden style={styles.state}>
        <AppText
          variant="captionStrong"
          color={isMastered ? 'textSuccess' : 'textMuted'}
          align="right"
        >
          {state}
        </AppText>
        <ProgressBar
          progress={status.progress}
          label={title}
          color={isMastered ? 'masteryMastered' : 'masteryLearning'}
        />
      </View>
    </View>
  );
}

function LockedSkillRow({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible aria-label={t('atlas.mastery.lockedRow', { skill: title })} style={styles.row}>
      <AppText variant="bodyStrong" color="textMuted" style={styles.text}>
        {title}
      </AppText>
      <ProBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  state: { minWidth: 80, gap: spacing.xs },
});
