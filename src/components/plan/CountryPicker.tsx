import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/src/components/button/Button';
import { IconButton } from '@/src/components/button/IconButton';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { Flag } from '@/src/components/flag/Flag';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { Icon } from '@/src/components/icon/Icon';
import { SearchField } from '@/src/components/input/SearchField';
import { Screen } from '@/src/components/layout/Screen';
import { ListCard } from '@/src/components/list/ListCard';
import { ListRow } from '@/src/components/list/ListRow';
import { Chip } from '@/src/components/selection/Chip';
import { getCountry } from '@/src/data/countries';
import { searchCountries } from '@/src/features/atlas/search';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { spacing } from '@/src/theme/tokens';
import type { Country } from '@/src/types/country';

interface CountryPickerProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

export function CountryPicker({
  selectedIds,
  onChange,
  onClose,
}: CountryPickerProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenLayout();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchCountries(query), [query]);

  function toggleCountry(countryId: string): void {
    onChange(
      selectedIds.includes(countryId)
        ? selectedIds.filter((id) => id !== countryId)
        : [countryId, ...selectedIds],
    );
    setQuery('');
  }

  function renderCountry({ id, name }: Country): ReactElement {
    const isSelected = selectedIds.includes(id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        left={<Flag countryId={id} width={44} height={30} />}
        title={name}
        right={<Icon name={isSelected ? 'checkbox' : 'square-outline'} size={24} />}
        onPress={() => toggleCountry(id)}
      />
    );
  }

  const doneLabel = t('plan.countryPicker.done', { count: selectedIds.length });
  // In a short window the search field and Done share a row, so the list shows above the keyboard.
  const header = (
    <>
      {!isShort && <ScreenHeader title={t('plan.countryPicker.title')} onBack={onClose} />}
      <ScreenHeader
        right={
          isShort && <IconButton filled icon="checkmark" label={doneLabel} onPress={onClose} />
        }
      >
        <SearchField label={t('plan.countryPicker.search')} value={query} onChangeText={setQuery} />
      </ScreenHeader>
    </>
  );

  return (
    <Screen
      scroll={false}
      header={header}
      footer={!isShort && <Button label={doneLabel} onPress={onClose} />}
    >
      <ListCard
        data={matches}
        extraData={selectedIds}
        renderItem={({ item }) => renderCountry(item)}
        ListEmptyComponent={
          <EmptyState
            mood="surprised"
            title={t('plan.countryPicker.emptyTitle')}
            message={t('plan.countryPicker.emptyMessage')}
          />
        }
      />
      {selectedIds.length > 0 && query === '' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chips}
          contentContainerStyle={styles.chipRow}
        >
          {selectedIds.map(getCountry).map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              icon="close"
              aria-label={t('plan.countryPicker.remove', { name })}
              onPress={() => toggleCountry(id)}
            />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, flexShrink: 0 },
  chipRow: { gap: spacing.sm },
});
