import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { formatClassCode } from '@/src/features/classQuiz/classCode';
import { formatClassLink } from '@/src/features/classQuiz/classLink';
import { isProMode } from '@/src/features/entitlement/access';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useClassQuizSummary } from '@/src/hooks/useClassQuizSummary';
import { useShareText } from '@/src/hooks/useShareText';
import type { ClassQuiz } from '@/src/types/quiz';

import { useStyles } from './CreateClassQuizScreen-styles';

/** The share button, below a notice when the class would need Pro. */
export function InvitationFooter({ quiz }: { quiz: ClassQuiz }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shareText = useShareText();
  const summary = useClassQuizSummary(quiz);
  const notice = isProMode(quiz.mode) ? t('classQuiz.create.needsPro') : null;
  useAnnouncement(notice);

  function shareInvitation(): void {
    const code = formatClassCode(quiz);
    shareText(t('classQuiz.create.invitation', { summary, code, link: formatClassLink(code) }));
  }

  return (
    <>
      {notice && (
        <Card tone="accent" style={styles.notice}>
          <Icon name="lock-closed" size={18} color="textOnFill" />
          <AppText variant="captionStrong" color="textOnFill" style={styles.noticeText}>
            {notice}
          </AppText>
        </Card>
      )}
      <Button label={t('classQuiz.create.share')} icon="share-outline" onPress={shareInvitation} />
    </>
  );
}
