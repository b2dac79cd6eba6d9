import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { SearchField } from '@/src/components/input/SearchField';
import { ListCard } from '@/src/components/list/ListCard';
import { AreaPicker } from '@/src/components/selection/AreaPicker';
import { searchCountries } from '@/src/features/atlas/search';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Country } from '@/src/types/country';
import type { AreaScope } from '@/src/types/quiz';

import { useStyles } from './AtlasScreen-styles';
import { AtlasRow } from './AtlasRow';
import { NoMatches } from './NoMatches';

interface CountryListProps {
  selectedId: string | null;
  onCountryPress: (countryId: string) => void;
}

export function CountryList({ selectedId, onCountryPress }: CountryListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useScreenLayout();
  const hasAccess = useHasAccess();
  const listRef = useRef<FlatList<Country>>(null);
  const [query, setQuery] = useState('');
  const [area, setArea] = useState<AreaScope>({ type: 'world' });
  const matches = useMemo(() => searchCountries(query), [query]);
  const visibleCountries = useMemo(() => {
    const areaCountryIds = new Set(getAreaCountryIds(area));
    return matches.filter((country) => areaCountryIds.has(country.id));
  }, [matches, area]);
  // In a short window an unused filter leaves its room above the keyboard to the matches.
  const hidesAreaPicker = isShort && query !== '' && area.type === 'world';

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, area]);

  return (
    <>
      <SearchField label={t('atlas.list.search')} value={query} onChangeText={setQuery} />
      {!hidesAreaPicker && <AreaPicker horizontal value={area} onChange={setArea} />}
      <ListCard
        ref={listRef}
        data={visibleCountries}
        renderItem={({ item }) => (
          <AtlasRow
            country={item}
            isLocked={!hasAccess({ type: 'atlasEntry', countryId: item.id })}
            isSelected={item.id === selectedId}
            onPress={onCountryPress}
          />
        )}
        ListEmptyComponent={
          <NoMatches
            worldMatchCount={matches.length}
            onSearchWorld={() => setArea({ type: 'world' })}
          />
        }
        contentContainerStyle={styles.listContent}
      />
    </>
  );
}
