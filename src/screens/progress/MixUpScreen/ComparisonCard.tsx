import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Flag } from '@/src/components/flag/Flag';
import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { useMapText } from '@/src/hooks/useMapText';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { ColorToken } from '@/src/theme/palettes';
import { useTheme } from '@/src/theme/ThemeProvider';

import { useStyles } from './MixUpScreen-styles';

const PHONE_FLAG_SIZE = { width: 114, height: 76 };
const TABLET_FLAG_SIZE = { width: 180, height: 120 };

interface ComparisonCardProps {
  countryId: string;
  /** The country's color on the map. */
  color: ColorToken;
}

export function ComparisonCard({ countryId, color }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet, isCompact } = useScreenLayout();
  const { describePosition } = useMapText();
  const { name, capital } = getCountry(countryId);

  return (
    <Card style={[styles.card, { borderColor: colors[color] }]}>
      <View style={styles.flag}>
        <Flag countryId={countryId} labeled {...(isTablet ? TABLET_FLAG_SIZE : PHONE_FLAG_SIZE)} />
      </View>
      <AppText variant={isCompact ? 'bodyStrong' : 'cardTitle'} role="heading" align="center">
        {name}
      </AppText>
      <View accessible>
        <AppText variant="label" align="center">
          {t('progress.comparison.capital')}
        </AppText>
        <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} align="center">
          {capital}
        </AppText>
      </View>
      <View accessible>
        <AppText variant="label" align="center">
          {t('progress.comparison.position')}
        </AppText>
        <AppText variant="caption" color="textBody" align="center">
          {describePosition(countryId)}
        </AppText>
      </View>
    </Card>
  );
}
