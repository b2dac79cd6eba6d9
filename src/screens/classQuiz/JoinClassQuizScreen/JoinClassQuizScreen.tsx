import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { Card } from '@/src/components/card/Card';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { TextField } from '@/src/components/input/TextField';
import { Screen } from '@/src/components/layout/Screen';
import { ListRow } from '@/src/components/list/ListRow';
import { ClassQuizCard } from '@/src/components/quiz/ClassQuizCard';
import { AppText } from '@/src/components/text/AppText';
import { parseClassCode } from '@/src/features/classQuiz/classCode';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { RootScreenProps } from '@/src/navigation/routes';

import { useStyles } from './JoinClassQuizScreen-styles';

/** Leaves room for a pasted invitation. */
const MAX_INPUT_LENGTH = 300;
/** The largest scale at which a whole code fits on the narrowest phone. */
const MAX_CODE_FONT_SCALE = 1.3;

export function JoinClassQuizScreen(props: RootScreenProps<'JoinClassQuiz'>): ReactElement {
  // A link that arrives while the screen is open replaces the typed text.
  return <JoinForm key={props.route.params?.code} {...props} />;
}

function JoinForm({ navigation, route }: RootScreenProps<'JoinClassQuiz'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useScreenLayout();
  const openDestination = useOpenDestination();
  const hasAccess = useHasAccess();
  const [text, setText] = useState(route.params?.code ?? '');
  const [isSubmitted, setIsSubmitted] = useState(route.params !== undefined);
  const { quiz, error } = parseClassCode(text);
  const visibleError = error === 'incomplete' && !isSubmitted ? null : error;

  function changeText(newText: string): void {
    setText(newText);
    setIsSubmitted(false);
  }

  function startQuiz(): void {
    setIsSubmitted(true);
    if (!quiz) return;
    Keyboard.dismiss();
    openDestination({ type: 'session', request: { mode: 'class', quiz } });
  }

  // In a short window a pinned button and the keyboard would cover the field.
  const startButton = <Button label={t('classQuiz.join.start')} onPress={startQuiz} />;

  return (
    <Screen
      header={<ScreenHeader title={t('mode.class')} onBack={navigation.goBack} />}
      footer={!isShort && startButton}
    >
      <TextField
        label={t('classQuiz.join.code')}
        hint={t('classQuiz.join.codeHint')}
        error={visibleError && t(`classQuiz.join.error.${visibleError}`)}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={startQuiz}
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.codeInput}
      />
      {quiz && (
        <ClassQuizCard quiz={quiz}>
          {!hasAccess({ type: 'session', request: { mode: 'class', quiz } }) && (
            <AppText variant="bodyStrong">{t('classQuiz.join.needsPro')}</AppText>
          )}
        </ClassQuizCard>
      )}
      {isShort && startButton}
      <Card>
        <ListRow
          icon="create-outline"
          title={t('classQuiz.create.title')}
          subtitle={t('classQuiz.create.hint')}
          onPress={() => navigation.navigate('CreateClassQuiz')}
        />
      </Card>
    </Screen>
  );
}
