import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/button/IconButton';
import { ScreenHeader } from '@/src/components/header/ScreenHeader';
import { countMasteryLevels } from '@/src/features/progress/masteryLevels';
import { useIsScreenReaderEnabled } from '@/src/hooks/useIsScreenReaderEnabled';
import { useMastery } from '@/src/hooks/useMastery';
import type { RootScreenProps } from '@/src/navigation/routes';

import { MasteryListView } from './MasteryListView';
import { MasteryMapView } from './MasteryMapView';

export function MasteryMapScreen({
  navigation,
  route,
}: RootScreenProps<'MasteryMap'>): ReactElement {
  const { t } = useTranslation();
  const { levels, fills } = useMastery();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [area, setArea] = useState(route.params.area);
  const [prefersList, setPrefersList] = useState<boolean | null>(null);
  const showsList = prefersList ?? isScreenReaderEnabled;

  const header = (
    <ScreenHeader
      title={t('progress.map.title')}
      subtitle={t('progress.mastery.summary', countMasteryLevels(levels, area))}
      onBack={navigation.goBack}
      right={
        <IconButton
          filled
          icon={showsList ? 'map-outline' : 'list'}
          label={t(showsList ? 'progress.map.showMap' : 'progress.map.showList')}
          onPress={() => setPrefersList(!showsList)}
        />
      }
    />
  );

  return showsList ? (
    <MasteryListView header={header} area={area} onAreaChange={setArea} levels={levels} />
  ) : (
    <MasteryMapView header={header} area={area} onAreaChange={setArea} fills={fills} />
  );
}
