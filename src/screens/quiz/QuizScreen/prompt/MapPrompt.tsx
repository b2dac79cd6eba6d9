import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/src/components/flag/Flag';
import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './prompt-styles';
import { PromptSubject } from './PromptSubject';

interface MapPromptProps {
  countryId: string;
  /** Shows the flag and the capital in place of the instruction; the map shows the position. */
  needsTeaching: boolean;
  isAnswered: boolean;
}

export function MapPrompt({ countryId, needsTeaching, isAnswered }: MapPromptProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, isShort } = useScreenLayout();
  // The map then labels the country, and needs the room beside large feedback.
  const hidesName = isAnswered && isShort && isLargeText;
  const { name, capital } = getCountry(countryId);
  const caption = needsTeaching ? t('quiz.teachingCapital', { capital }) : t('quiz.prompt.mapTap');

  return (
    <View testID="prompt" accessible role="heading" aria-label={`${caption} ${name}`}>
      <View style={styles.mapCaption}>
        {needsTeaching && <Flag countryId={countryId} width={40} height={24} />}
        <AppText variant={isShort ? 'caption' : 'body'} color="textMuted" style={styles.shrink}>
          {caption}
        </AppText>
      </View>
      {!hidesName && <PromptSubject>{name}</PromptSubject>}
    </View>
  );
}
