import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { regions } from '@/src/data/countries';
import { findContinent } from '@/src/features/quiz/areas';
import { defineStyles } from '@/src/theme/defineStyles';
import { CONTINENTS } from '@/src/types/country';
import type { AreaScope } from '@/src/types/quiz';

import { ChipGroup } from './ChipGroup';

interface AreaPickerProps {
  value: AreaScope;
  onChange: (area: AreaScope) => void;
  /** Scrolls each row of chips sideways instead of wrapping. */
  horizontal?: boolean;
}

/** Offers the world and the continents, then the regions of the selected continent. */
export function AreaPicker({ value, onChange, horizontal = false }: AreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const continent = findContinent(value);
  const continentRegions = regions.filter((region) => region.continent === continent);

  return (
    <View>
      <ChipGroup
        label={t('area.continent')}
        horizontal={horizontal}
        options={[
          { value: undefined, label: t('area.world') },
          ...CONTINENTS.map((name) => ({ value: name, label: name })),
        ]}
        value={continent}
        onChange={(name) => onChange(name ? { type: 'continent', name } : { type: 'world' })}
      />
      {continent && continentRegions.length > 1 && (
        <View style={!horizontal && styles.regions}>
          <ChipGroup
            key={continent}
            label={t('area.region')}
            horizontal={horizontal}
            options={[
              { value: undefined, label: t('area.allRegions') },
              ...continentRegions.map(({ name }) => ({ value: name, label: name })),
            ]}
            value={value.type === 'region' ? value.name : undefined}
            onChange={(name) =>
              onChange(name ? { type: 'region', name } : { type: 'continent', name: continent })
            }
          />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  regions: {
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
