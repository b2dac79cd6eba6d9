import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Flag } from '@/src/components/flag/Flag';
import { LocatorMap } from '@/src/components/map/LocatorMap';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Country } from '@/src/types/country';

import { useStyles } from './prompt-styles';

/** The card cannot grow; the feedback below it follows the system text size. */
const MAX_FONT_SCALE = 1.15;

interface TeachingCardProps {
  country: Country;
  flagHeight: number;
}

/** Covers the prompt at the same size, so that the choices do not move. */
export function TeachingCard({ country, flagHeight }: TeachingCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isTablet, isTwoColumn } = useScreenLayout();
  const phoneVariant = isCompact ? 'captionStrong' : 'cardTitle';
  // Drawing the map must not delay the feedback on the learner's tap.
  const showsMap = useDeferredValue(true, false);

  return (
    <Card style={[styles.teachingCard, isTablet && isTwoColumn && styles.stackedTeachingCard]}>
      <View accessible style={styles.teachingFacts}>
        <Flag countryId={country.id} width={flagHeight * 1.5} height={flagHeight} labeled />
        <AppText
          variant={isTablet ? 'heading' : phoneVariant}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {country.name}
        </AppText>
        <AppText
          variant={isTablet ? 'body' : 'caption'}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('quiz.teachingCapital', { capital: country.capital })}
        </AppText>
      </View>
      <View style={styles.fill}>{showsMap && <LocatorMap countryIds={[country.id]} />}</View>
    </Card>
  );
}
