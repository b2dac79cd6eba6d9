import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Flag } from '@/src/components/flag/Flag';
import { LocatorMap } from '@/src/components/map/LocatorMap';
import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { getNameInSentence } from '@/src/features/atlas/names';
import { useMapText } from '@/src/hooks/useMapText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { useScreenReaderFocus } from '@/src/hooks/useScreenReaderFocus';
import type { Question } from '@/src/types/quiz';

import { useStyles } from './prompt-styles';
import { PromptSubject } from './PromptSubject';
import { TeachingCard } from './TeachingCard';
import { usePromptLayout } from './usePromptLayout';

interface PromptCardProps {
  question: Question;
  needsTeaching: boolean;
}

export const PromptCard = memo(function PromptCard({
  question,
  needsTeaching,
}: PromptCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { describePosition } = useMapText();
  const { countryId, skill, format } = question;
  const layout = usePromptLayout(format);
  const { isShort } = useScreenLayout();
  const focusRef = useScreenReaderFocus();
  const country = getCountry(countryId);

  // A map tap reaches this card only with a screen reader, as a choice between positions.
  const kind = format === 'mapTap' ? 'mapPosition' : skill;
  const instruction = t(`quiz.prompt.${kind}`);
  const isImage = kind === 'flag' || kind === 'map';
  const flagHeight = isImage ? layout.imageHeight : layout.smallFlagHeight;
  const showsFlag = kind === 'flag' || (kind === 'countryToCapital' && !isShort);

  function getSubject(): string {
    if (kind === 'flag') return country.flagDescription;
    if (kind === 'map') return describePosition(countryId);
    return kind === 'capitalToCountry' ? country.capital : getNameInSentence(country);
  }

  const subject = getSubject();

  return (
    <>
      <Card
        ref={focusRef}
        testID="prompt"
        accessible
        role="heading"
        aria-label={`${instruction} ${subject}`}
        style={[styles.card, isShort && styles.shortCard, { minHeight: layout.minHeight }]}
      >
        {showsFlag && (
          <View style={styles.flag}>
            <Flag countryId={countryId} width={flagHeight * 2} height={flagHeight} />
          </View>
        )}
        {kind === 'map' && (
          <View style={[styles.map, { minHeight: layout.imageHeight }]}>
            <LocatorMap countryIds={[countryId]} />
          </View>
        )}
        <AppText variant={isShort ? 'caption' : 'body'} color="textMuted" align="center">
          {instruction}
        </AppText>
        {!isImage && <PromptSubject>{subject}</PromptSubject>}
      </Card>
      {needsTeaching && <TeachingCard country={country} flagHeight={layout.smallFlagHeight} />}
    </>
  );
});
