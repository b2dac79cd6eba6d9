import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './answer-styles';

const RESULT_ICONS = { correct: 'checkmark-circle', wrong: 'close-circle' } as const;

export type ChoiceResult = keyof typeof RESULT_ICONS | null;

interface ChoiceButtonProps {
  text: string;
  result: ChoiceResult;
  /** Absent once the question is answered. */
  onPress?: () => void;
}

export function ChoiceButton({ text, result, onPress }: ChoiceButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isTablet } = useScreenLayout();
  const phoneVariant = isCompact ? 'bodyStrong' : 'cardTitle';

  return (
    <AppPressable
      testID="choice"
      aria-label={result ? t(`quiz.choice.${result}`, { text }) : text}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.choice,
        isCompact && styles.compactChoice,
        isTablet && styles.tabletChoice,
        styles[result ?? 'neutral'],
      ]}
    >
      <AppText
        variant={isTablet ? 'heading' : phoneVariant}
        color={result ? 'textOnFill' : 'textHeading'}
        style={styles.fill}
      >
        {text}
      </AppText>
      <View style={styles.resultIcon}>
        {result && <Icon name={RESULT_ICONS[result]} color="textOnFill" />}
      </View>
    </AppPressable>
  );
}
