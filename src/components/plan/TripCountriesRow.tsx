import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppModal } from '@/src/components/dialog/AppModal';
import { ListRow } from '@/src/components/list/ListRow';
import { getCountry } from '@/src/data/countries';

import { CountryPicker } from './CountryPicker';

interface TripCountriesRowProps {
  countryIds: string[];
  onChange: (countryIds: string[]) => void;
}

export function TripCountriesRow({ countryIds, onChange }: TripCountriesRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countryNames = countryIds.map((id) => getCountry(id).name).join(', ');
  const closePicker = (): void => setIsPickerOpen(false);

  return (
    <>
      <ListRow
        icon="flag-outline"
        title={t('plan.trip.countries')}
        subtitle={countryNames || t('plan.trip.noCountries')}
        onPress={() => setIsPickerOpen(true)}
      />
      <AppModal visible={isPickerOpen} onDismiss={closePicker}>
        <CountryPicker selectedIds={countryIds} onChange={onChange} onClose={closePicker} />
      </AppModal>
    </>
  );
}
