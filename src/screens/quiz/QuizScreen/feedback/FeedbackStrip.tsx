import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AtlasButton } from '@/src/components/atlas/AtlasButton';
import { AppText } from '@/src/components/text/AppText';
import type { Feedback } from '@/src/features/quiz/quizRun';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './feedback-styles';
import { useFeedbackText } from './useFeedbackText';

/** Keeps the score and the last answer's feedback in view while a timed session goes on. */
export function FeedbackStrip({ feedbackLog }: { feedbackLog: Feedback[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastFeedback = feedbackLog.at(-1);
  const score = feedbackLog.filter((feedback) => feedback.correct).length;

  return (
    <View style={[styles.row, styles.strip]}>
      <View accessible>
        <AppText variant="heading" align="center">
          {score}
        </AppText>
        <AppText variant="caption">{t('quiz.timed.scoreUnit')}</AppText>
      </View>
      {lastFeedback ? (
        <LastFeedback feedback={lastFeedback} />
      ) : (
        <AppText color="textMuted" style={styles.fill}>
          {t('quiz.timed.ready')}
        </AppText>
      )}
    </View>
  );
}

function LastFeedback({ feedback }: { feedback: Feedback }): ReactElement {
  const styles = useStyles();
  const { isShort } = useScreenLayout();
  const { title, fact, label } = useFeedbackText(feedback);
  useAnnouncement(label);

  return (
    <>
      <View style={styles.fill}>
        <AppText
          variant="bodyStrong"
          numberOfLines={2}
          adjustsFontSizeToFit
          color={feedback.correct ? 'textSuccess' : 'textError'}
        >
          {title}
        </AppText>
        {!isShort && <AppText variant="caption">{fact}</AppText>}
      </View>
      <AtlasButton iconOnly countryId={feedback.question.countryId} />
    </>
  );
}
