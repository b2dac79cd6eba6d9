import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/components/text/AppText';
import { getProgressOverview } from '@/src/features/progress/progressOverview';
import { useLearner } from '@/src/hooks/useLearner';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { describeGoal } from '@/src/screens/settings/SettingsScreen/describeGoal';
import type { Backup } from '@/src/storage/backup';

import { useStyles } from './DataSection-styles';

const OVERVIEW_FIELDS = ['startedCount', 'masteredCount', 'answerCount', 'bestStreak'] as const;

interface PreviewRowProps {
  label: string;
  device: string;
  backup: string;
}

/** Compares the backup with the data that it would replace. */
export function BackupPreview({ backup }: { backup: Backup }): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const { plan, progress, unlockedSkills } = useLearner();
  const deviceOverview = getProgressOverview(progress, unlockedSkills);
  const backupOverview = getProgressOverview(backup.progress, unlockedSkills);

  return (
    <View style={styles.table}>
      {!isLargeText && (
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          <AppText variant="label" style={styles.value}>
            {t('backup.preview.device')}
          </AppText>
          <AppText variant="label" style={styles.value}>
            {t('backup.preview.backup')}
          </AppText>
        </View>
      )}
      <PreviewRow
        label={t('backup.preview.rows.plan')}
        device={describeGoal(plan, t)}
        backup={describeGoal(backup.plan, t)}
      />
      {OVERVIEW_FIELDS.map((field) => (
        <PreviewRow
          key={field}
          label={t(`backup.preview.rows.${field}`)}
          device={deviceOverview[field].toLocaleString(i18n.language)}
          backup={backupOverview[field].toLocaleString(i18n.language)}
        />
      ))}
    </View>
  );
}

function PreviewRow({ label, device, backup }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const sentence = t('backup.preview.row', { label, device, backup });

  if (isLargeText) return <AppText variant="captionStrong">{sentence}</AppText>;
  return (
    <View accessible aria-label={sentence} style={styles.row}>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" style={styles.value}>
        {device}
      </AppText>
      <AppText variant="captionStrong" style={styles.value}>
        {backup}
      </AppText>
    </View>
  );
}
