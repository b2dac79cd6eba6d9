import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';

import { getCountry } from '@/src/data/countries';
import { getFocusCamera, getLocatorCamera } from '@/src/features/map/framing';
import { useMapText } from '@/src/hooks/useMapText';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { Size } from '@/src/types/map';

import { LandLayer } from './LandLayer';
import { LocatorMarkers } from './LocatorMarkers';
import { MapLabels } from './MapLabels';
import { MapSurface } from './MapSurface';

interface LocatorMapProps {
  /** One or two countries; the second has the accent color. */
  countryIds: readonly string[];
  showsNames?: boolean;
}

/** Highlights countries within their region; not interactive. It fills its parent. */
export function LocatorMap({ countryIds, showsNames = false }: LocatorMapProps): ReactElement {
  const { t } = useTranslation();
  const { describePosition } = useMapText();

  function describeCountry(countryId: string): string {
    const position = describePosition(countryId);
    const { name } = getCountry(countryId);
    return showsNames ? t('map.locatorLabel', { name, position }) : position;
  }

  return (
    <MapSurface label={countryIds.map(describeCountry).join(' ')}>
      {(viewport) => (
        <LocatorLayers countryIds={countryIds} showsNames={showsNames} viewport={viewport} />
      )}
    </MapSurface>
  );
}

function LocatorLayers({
  countryIds,
  showsNames,
  viewport,
}: LocatorMapProps & { viewport: Size }): ReactElement {
  const { colors } = useTheme();
  const camera =
    countryIds.length === 1
      ? getLocatorCamera(countryIds[0], viewport)
      : getFocusCamera(countryIds, viewport);
  const labelCamera = useDerivedValue(() => camera);
  const fills = Object.fromEntries(
    countryIds.map((id, index) => [id, index === 0 ? colors.primary : colors.accent]),
  );

  return (
    <>
      <LandLayer camera={camera} size={viewport} fills={fills}>
        <LocatorMarkers camera={camera} viewport={viewport} fills={fills} />
      </LandLayer>
      {showsNames && (
        <MapLabels
          labels={countryIds.map((countryId) => ({ countryId }))}
          camera={labelCamera}
          viewport={viewport}
        />
      )}
    </>
  );
}
