import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { AppTextInput } from '@/src/components/input/AppTextInput';
import type { Skill } from '@/src/types/review';

import { useStyles } from './answer-styles';

const MAX_ANSWER_LENGTH = 80;

interface TypedAnswerInputProps {
  skill: Skill;
  onSubmit: (text: string) => void;
}

export function TypedAnswerInput({ skill, onSubmit }: TypedAnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const answer = text.trim();
  const label = t(skill === 'countryToCapital' ? 'quiz.typed.capital' : 'quiz.typed.country');

  function submitAnswer(): void {
    if (answer) onSubmit(answer);
  }

  return (
    <View style={styles.inputRow}>
      <AppTextInput
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitAnswer}
        maxLength={MAX_ANSWER_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        submitBehavior="submit"
        // Android otherwise covers the prompt with a full-screen editor in landscape.
        disableFullscreenUI
        style={styles.fill}
      />
      <Button label={t('quiz.typed.check')} disabled={!answer} onPress={submitAnswer} />
    </View>
  );
}
