import type { ReactElement } from 'react';

import { Flag } from '@/src/components/flag/Flag';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Country } from '@/src/types/country';

interface EntryHeaderProps {
  country: Country;
  onBack?: () => void;
}

export function EntryHeader({ country, onBack }: EntryHeaderProps): ReactElement {
  // With large text the name needs the whole header; the entry repeats the continent and flag.
  const { isLargeText } = useScreenLayout();
  if (isLargeText) return <ScreenHeader onBack={onBack} title={country.name} />;

  return (
    <ScreenHeader
      onBack={onBack}
      title={country.name}
      subtitle={country.continent}
      right={<Flag countryId={country.id} width={72} height={48} />}
    />
  );
}
