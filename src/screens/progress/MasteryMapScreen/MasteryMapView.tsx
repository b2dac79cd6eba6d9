import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/card/Card';
import { Screen } from '@/src/components/layout/Screen';
import { WorldMap } from '@/src/components/map/WorldMap';
import { AreaPicker } from '@/src/components/selection/AreaPicker';
import { MasteryLegend } from '@/src/components/stats/MasteryLegend';
import { AppText } from '@/src/components/text/AppText';
import { WORLD_FRAME } from '@/src/data/worldMap';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import type { MapFills } from '@/src/types/map';
import type { AreaScope } from '@/src/types/quiz';

import { CountryDetails } from './CountryDetails';
import { useStyles } from './MasteryMapScreen-styles';

interface MasteryMapViewProps {
  header: ReactNode;
  area: AreaScope;
  onAreaChange: (area: AreaScope) => void;
  fills: MapFills;
}

export function MasteryMapView({
  header,
  area,
  onAreaChange,
  fills,
}: MasteryMapViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTwoColumn, isShort, isLargeText } = useScreenLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIds = selectedId === null ? [] : [selectedId];
  const details = selectedId !== null && (
    <CountryDetails countryId={selectedId} onClose={() => setSelectedId(null)} />
  );
  const showsSheet = selectedId !== null && !isTwoColumn;
  const hasSpareHeight = !showsSheet && !(isShort && (isLargeText || selectedId !== null));

  function changeArea(nextArea: AreaScope): void {
    setSelectedId(null);
    onAreaChange(nextArea);
  }

  return (
    <Screen
      fullWidth
      scroll={false}
      header={header}
      footer={showsSheet && details}
      footerVariant="sheet"
    >
      {hasSpareHeight && <AreaPicker horizontal value={area} onChange={changeArea} />}
      <View style={styles.mapRow}>
        <View style={styles.fill}>
          <WorldMap
            frame={area.type === 'world' ? WORLD_FRAME : area.name}
            label={t('progress.mastery.mapLabel')}
            fills={fills}
            labels={selectedIds.map((countryId) => ({ countryId }))}
            focusIds={selectedIds}
            onCountryPress={setSelectedId}
          />
        </View>
        {isTwoColumn && details && <Card style={styles.sidePanel}>{details}</Card>}
      </View>
      {!showsSheet && (
        <View style={styles.caption}>
          <MasteryLegend />
          {hasSpareHeight && <AppText variant="caption">{t('progress.map.hint')}</AppText>}
        </View>
      )}
    </Screen>
  );
}
