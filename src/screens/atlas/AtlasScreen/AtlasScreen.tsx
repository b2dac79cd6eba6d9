import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';

import { EntryCards } from '@/src/components/atlas/EntryCards';
import { EntryHeader } from '@/src/components/atlas/EntryHeader';
import { PracticeButton } from '@/src/components/atlas/PracticeButton';
import { IconButton } from '@/src/components/button/IconButton';
import { TabHeader } from '@/src/components/header/TabHeader';
import { Screen } from '@/src/components/layout/Screen';
import { getCountry } from '@/src/data/countries';
import { useHasAccess } from '@/src/hooks/useAccess';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { useStyles } from './AtlasScreen-styles';
import { CountryList } from './CountryList';

/** The first free entry of the list. */
const DEFAULT_COUNTRY_ID = 'ARG';
/** The least window width for the list beside an entry, at the default text size. */
const SPLIT_VIEW_MIN_WIDTH = 720;

export function AtlasScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTablet } = useScreenLayout();
  const { width, fontScale } = useWindowDimensions();
  const showsEntry = isTablet && width / fontScale >= SPLIT_VIEW_MIN_WIDTH;
  const hasAccess = useHasAccess();
  const openDestination = useOpenDestination();
  const [selectedId, setSelectedId] = useState(DEFAULT_COUNTRY_ID);
  // Pro can expire while one of its entries is selected.
  const isSelectionUnlocked = hasAccess({ type: 'atlasEntry', countryId: selectedId });
  const country = getCountry(isSelectionUnlocked ? selectedId : DEFAULT_COUNTRY_ID);

  const openEntry = useCallback(
    (countryId: string) => {
      Keyboard.dismiss();
      const destination = { type: 'atlasEntry', countryId } as const;
      if (showsEntry && hasAccess(destination)) setSelectedId(countryId);
      else openDestination(destination);
    },
    [showsEntry, hasAccess, openDestination],
  );

  const aboutButton = (
    <IconButton
      icon="information-circle-outline"
      label={t('atlas.about.title')}
      onPress={() => navigation.navigate('AboutData')}
    />
  );
  const header = (
    <View style={styles.columns}>
      <View style={styles.listColumn}>
        <TabHeader title={t('atlas.title')} right={aboutButton} />
      </View>
      {showsEntry && (
        <View style={styles.entryColumn}>
          <EntryHeader country={country} />
        </View>
      )}
    </View>
  );

  return (
    <Screen wide scroll={false} header={header}>
      <View style={[styles.columns, styles.body]}>
        <View style={styles.listColumn}>
          <CountryList selectedId={showsEntry ? country.id : null} onCountryPress={openEntry} />
        </View>
        {showsEntry && (
          <View style={styles.entryColumn}>
            <ScrollView
              key={country.id}
              style={styles.entry}
              contentContainerStyle={styles.entryContent}
            >
              <EntryCards country={country} onNeighborPress={openEntry} isBesideList />
            </ScrollView>
            <PracticeButton country={country} />
          </View>
        )}
      </View>
    </Screen>
  );
}
