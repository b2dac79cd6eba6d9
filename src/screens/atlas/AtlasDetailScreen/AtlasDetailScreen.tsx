import type { ReactElement } from 'react';

import { EntryCards } from '@/src/components/atlas/EntryCards';
import { EntryHeader } from '@/src/components/atlas/EntryHeader';
import { PracticeButton } from '@/src/components/atlas/PracticeButton';
import { Screen } from '@/src/components/layout/Screen';
import { getCountry } from '@/src/data/countries';
import { useOpenDestination } from '@/src/hooks/useOpenDestination';
import type { RootScreenProps } from '@/src/navigation/routes';

export function AtlasDetailScreen({
  navigation,
  route,
}: RootScreenProps<'AtlasDetail'>): ReactElement {
  const openDestination = useOpenDestination();
  const country = getCountry(route.params.countryId);

  function openNeighbor(countryId: string): void {
    openDestination({ type: 'atlasEntry', countryId }, 'push');
  }

  return (
    <Screen
      wide
      header={<EntryHeader country={country} onBack={navigation.goBack} />}
      footer={<PracticeButton country={country} />}
    >
      <EntryCards country={country} onNeighborPress={openNeighbor} />
    </Screen>
  );
}
