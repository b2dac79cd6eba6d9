import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Flag } from '@/src/components/flag/Flag';
import { LocatorMap } from '@/src/components/map/LocatorMap';
import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { getNameInSentence } from '@/src/features/atlas/names';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useMapText } from '@/src/hooks/useMapText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Question } from '@/src/types/quiz';

import { useStyles } from './prompt-styles';
import { getPromptLayout } from './promptLayout';
import { TeachingCard } from './TeachingCard';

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
  const layout = getPromptLayout(format, useScreenLayout());
  const country = getCountry(countryId);

  // A map tap reaches this card only with a screen reader, as a choice between positions.
  const kind = format === 'mapTap' ? 'mapPosition' : skill;
  const instruction = t(`quiz.prompt.${kind}`);
  const isPicture = kind === 'flag' || kind === 'map';
  const flagHeight = isPicture ? layout.flagHeight : layout.smallFlagHeight;

  function getSubject(): string {
    if (kind === 'flag') return country.flagDescription;
    if (kind === 'map') return describePosition(countryId);
    return kind === 'capitalToCountry' ? country.capital : getNameInSentence(country);
  }

  const subject = getSubject();
  const label = `${instruction} ${subject}`;
  useAnnouncement(label);

  return (
    <>
      <Card
        testID="prompt"
        accessible
        role="heading"
        aria-label={label}
        style={[styles.card, { minHeight: layout.minHeight }]}
      >
        {(kind === 'flag' || kind === 'countryToCapital') && (
          <View style={styles.flag}>
            <Flag countryId={countryId} width={flagHeight * 2} height={flagHeight} />
          </View>
        )}
        {kind === 'map' && <LocatorMap countryIds={[countryId]} />}
        <AppText color="textMuted" align="center">
          {instruction}
        </AppText>
        {!isPicture && (
          <AppText
            variant={subject.length > layout.maxTitleLength ? 'heading' : 'title'}
            align="center"
          >
            {subject}
          </AppText>
        )}
      </Card>
      {needsTeaching && <TeachingCard country={country} flagHeight={layout.smallFlagHeight} />}
    </>
  );
});
