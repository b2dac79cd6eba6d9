import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AtlasButton } from '@/src/components/atlas/AtlasButton';
import { Button } from '@/src/components/button/Button';
import { Flag } from '@/src/components/flag/Flag';
import { DoubleTapGuard } from '@/src/components/layout/DoubleTapGuard';
import { Mascot } from '@/src/components/mascot/Mascot';
import { AppText } from '@/src/components/text/AppText';
import type { Feedback } from '@/src/features/quiz/quizRun';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { useScreenReaderFocus } from '@/src/hooks/useScreenReaderFocus';

import { useStyles } from './feedback-styles';
import { useFeedbackText } from './useFeedbackText';

interface FeedbackSheetProps {
  feedback: Feedback;
  onContinue: () => void;
}

export function FeedbackSheet({ feedback, onContinue }: FeedbackSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isLargeText, isShort, isTwoColumn } = useScreenLayout();
  const focusRef = useScreenReaderFocus();
  const { title, detail, label } = useFeedbackText(feedback);
  const { question, chosenId, correct } = feedback;
  const comparedFlagId = question.skill === 'flag' && !correct ? chosenId : null;
  const imageWidth = isCompact ? 52 : 72;

  return (
    <View
      style={[styles.sheet, isTwoColumn ? styles.twoColumnSheet : !isCompact && styles.tallSheet]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={isTwoColumn && styles.fill}
        contentContainerStyle={styles.row}
      >
        {comparedFlagId && (
          <Flag countryId={comparedFlagId} width={imageWidth} height={imageWidth} labeled />
        )}
        {!comparedFlagId && !isShort && (
          <Mascot width={imageWidth} mood={correct ? 'happy' : 'surprised'} />
        )}
        <View ref={focusRef} accessible aria-label={label} style={styles.fill}>
          <AppText
            variant={isCompact ? 'cardTitle' : 'heading'}
            color={correct ? 'textSuccess' : 'textError'}
          >
            {title}
          </AppText>
          <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted">
            {detail}
          </AppText>
        </View>
      </ScrollView>
      <View style={[styles.row, isTwoColumn && styles.sideActions]}>
        <AtlasButton countryId={question.countryId} iconOnly={isLargeText} />
        <Button
          label={t('quiz.feedback.continue')}
          onPress={onContinue}
          style={styles.continueButton}
        />
        {/* These buttons appear in the position of Check or "I don't know". */}
        {feedback.response.type !== 'country' && <DoubleTapGuard />}
      </View>
    </View>
  );
}
