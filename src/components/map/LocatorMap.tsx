import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { getCountry } from '@/src/data/countries';
import { getMarkers } from '@/src/features/map/anchors';
import { getFocusCamera, getLocatorCamera } from '@/src/features/map/framing';
import { useMapText } from '@/src/hooks/useMapText';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { Size } from '@/src/types/map';

import { LandLayer } from './LandLayer';
import { MapLabels } from './MapLabels';
import { MapSurface } from './MapSurface';

interface LocatorMapProps {
  /** One or two countries; the second has the accent color. */
  countryIds: readonly string[];
  showNames?: boolean;
}

const DOT_RADIUS_POINTS = 5;
const RING_RADIUS_POINTS = 14;
const STROKE_WIDTH_POINTS = 1.5;

/** Highlights countries within their region; not interactive. It fills its parent. */
export function LocatorMap({ countryIds, showNames = false }: LocatorMapProps): ReactElement {
  const { t } = useTranslation();
  const { describePosition } = useMapText();

  function describeCountry(countryId: string): string {
    const position = describePosition(countryId);
    const { name } = getCountry(countryId);
    return showNames ? t('map.locatorLabel', { name, position }) : position;
  }

  return (
    <MapSurface label={countryIds.map(describeCountry).join(' ')}>
      {(viewport) => (
        <LocatorLayers countryIds={countryIds} showNames={showNames} viewport={viewport} />
      )}
    </MapSurface>
  );
}

function LocatorLayers({
  countryIds,
  showNames,
  viewport,
}: LocatorMapProps & { viewport: Size }): ReactElement {
  const { colors } = useTheme();
  const camera =
    countryIds.length === 1
      ? getLocatorCamera(countryIds[0], viewport)
      : getFocusCamera(countryIds, viewport);
  const labelCamera = useDerivedValue(() => camera);
  const { unitsPerPoint } = camera;
  const fills = Object.fromEntries(
    countryIds.map((id, index) => [id, index === 0 ? colors.primary : colors.accent]),
  );
  const markers = getMarkers(unitsPerPoint).filter(({ countryId }) => countryId in fills);
  const stroke = { stroke: colors.textHeading, strokeWidth: STROKE_WIDTH_POINTS * unitsPerPoint };

  return (
    <>
      <LandLayer camera={camera} size={viewport} fills={fills}>
        {markers.map(({ countryId, x, y }) => (
          <Fragment key={`${x} ${y}`}>
            <Circle cx={x} cy={y} r={RING_RADIUS_POINTS * unitsPerPoint} fill="none" {...stroke} />
            <Circle
              cx={x}
              cy={y}
              r={DOT_RADIUS_POINTS * unitsPerPoint}
              fill={fills[countryId]}
              {...stroke}
            />
          </Fragment>
        ))}
      </LandLayer>
      {showNames && (
        <MapLabels
          labels={countryIds.map((countryId) => ({ countryId }))}
          camera={labelCamera}
          viewport={viewport}
        />
      )}
    </>
  );
}
