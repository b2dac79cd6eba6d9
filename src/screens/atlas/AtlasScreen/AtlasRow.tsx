import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/src/components/button/AppPressable';
import { Flag } from '@/src/components/flag/Flag';
import { Icon } from '@/src/components/icon/Icon';
import { AppText } from '@/src/components/text/AppText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { Country } from '@/src/types/country';

import { useStyles } from './AtlasScreen-styles';

interface AtlasRowProps {
  country: Country;
  isLocked: boolean;
  isSelected: boolean;
  onPress: (countryId: string) => void;
}

export const AtlasRow = memo(function AtlasRow({
  country,
  isLocked,
  isSelected,
  onPress,
}: AtlasRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenLayout();
  const { id, name, capital } = country;

  return (
    <AppPressable
      aria-label={t(isLocked ? 'atlas.list.lockedRow' : 'atlas.list.row', { name, capital })}
      aria-selected={isSelected}
      onPress={() => onPress(id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {!isLargeText && (
        <View style={isLocked && styles.lockedFlag}>
          <Flag countryId={id} width={52} height={34} />
        </View>
      )}
      <View style={styles.rowText}>
        <AppText variant="bodyStrong" color={isLocked ? 'textMuted' : 'textHeading'}>
          {name}
        </AppText>
        <AppText variant="caption">{capital}</AppText>
      </View>
      {isLocked ? (
        <Icon name="lock-closed" size={16} color="textMuted" />
      ) : (
        <Icon name="chevron-forward" size={18} />
      )}
    </AppPressable>
  );
});
