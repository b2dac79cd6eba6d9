import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Columns } from '@/src/components/layout/Columns';
import { CountryOutlineMap } from '@/src/components/map/CountryOutlineMap';
import { SkillMasteryList } from '@/src/components/stats/SkillMasteryList';
import { SectionLabel } from '@/src/components/text/SectionLabel';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Country } from '@/src/types/country';

import { FactsCard } from './FactsCard';
import { FlagCard } from './FlagCard';
import { NeighborsCard } from './NeighborsCard';
import { StoryCards } from './StoryCards';

/** The window width at which two columns of cards fit beside the atlas list, at normal text size. */
const CARD_COLUMNS_MIN_WIDTH = 1000;

interface EntryCardsProps {
  country: Country;
  onNeighborPress: (countryId: string) => void;
  /** The entry shares the window with the atlas list. */
  isBesideList?: boolean;
}

/** The body of an atlas entry. The parent scrolls it and sets the gap between its cards. */
export const EntryCards = memo(function EntryCards({
  country,
  onNeighborPress,
  isBesideList = false,
}: EntryCardsProps): ReactElement {
  const { t } = useTranslation();
  const { isTwoColumn } = useScreenLayout();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = isBesideList ? width / fontScale >= CARD_COLUMNS_MIN_WIDTH : isTwoColumn;

  const map = <CountryOutlineMap countryId={country.id} />;
  const facts = <FactsCard country={country} />;
  const stories = <StoryCards countryId={country.id} />;
  const details = (
    <>
      <NeighborsCard neighborIds={country.neighborIds} onNeighborPress={onNeighborPress} />
      <FlagCard country={country} />
      <Card>
        <SectionLabel>{t('atlas.entry.mastery')}</SectionLabel>
        <SkillMasteryList countryId={country.id} />
      </Card>
    </>
  );

  if (!hasColumns) {
    return (
      <>
        {map}
        {facts}
        {stories}
        {details}
      </>
    );
  }

  // Beside the list a column is too narrow for the map, so the map spans both.
  return (
    <>
      {isBesideList && map}
      <Columns
        left={
          <>
            {!isBesideList && map}
            {facts}
            {details}
          </>
        }
        right={stories}
      />
    </>
  );
});
