import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { WORLD_FRAME } from '@/src/data/worldMap';
import { getMarkers } from '@/src/features/map/anchors';
import { getFrameCamera } from '@/src/features/map/framing';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { MapFills, Size } from '@/src/types/map';

import { LandLayer } from './LandLayer';
import { MapSurface } from './MapSurface';

interface StaticMapProps {
  fills: MapFills;
  /** Read by screen readers; not shown. */
  label: string;
}

const ASPECT_RATIO = 2;

/** In world map units, so that the dots grow with the map. */
const DOT_RADIUS = 95;
const DOT_BORDER_WIDTH = 20;

/** The whole world, not interactive. A tiny country with a fill is drawn as a dot. */
export function StaticMap({ fills, label }: StaticMapProps): ReactElement {
  const { colors } = useTheme();

  function renderWorld(viewport: Size): ReactElement {
    const camera = getFrameCamera(WORLD_FRAME, viewport);
    const markers = getMarkers(camera.unitsPerPoint).filter(({ countryId }) => fills[countryId]);
    return (
      <LandLayer camera={camera} size={viewport} fills={fills}>
        {markers.map(({ countryId, x, y }) => (
          <Circle
            key={`${x} ${y}`}
            cx={x}
            cy={y}
            r={DOT_RADIUS}
            fill={fills[countryId]}
            stroke={colors.mapBorder}
            strokeWidth={DOT_BORDER_WIDTH}
          />
        ))}
      </LandLayer>
    );
  }

  return (
    <MapSurface label={label} aspectRatio={ASPECT_RATIO}>
      {renderWorld}
    </MapSurface>
  );
}
