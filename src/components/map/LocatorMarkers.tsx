import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { getTerritory } from '@/src/data/worldMap';
import { getMarkers } from '@/src/features/map/anchors';
import { containsPoint } from '@/src/features/map/bounds';
import { getVisibleBounds } from '@/src/features/map/camera';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { Point } from '@/src/types/country';
import type { Camera, MapFills, Size } from '@/src/types/map';

interface LocatorMarkersProps {
  camera: Camera;
  viewport: Size;
  /** The highlighted countries. */
  fills: MapFills;
}

const DOT_RADIUS_POINTS = 2.5;
const HIGHLIGHTED_DOT_RADIUS_POINTS = 4.5;
const RING_RADIUS_POINTS = 14;
const HIGHLIGHT_STROKE_POINTS = 1.5;

/** A highlighted country with a smaller `landRadius` on screen gets a ring. */
const MAX_RINGED_RADIUS_POINTS = 5;

/** Circles small highlighted countries. Other tiny ones get dots: at sea, the only landmarks. */
export function LocatorMarkers({ camera, viewport, fills }: LocatorMarkersProps): ReactElement {
  const { colors } = useTheme();
  const { unitsPerPoint } = camera;
  const bounds = getVisibleBounds(camera, viewport);
  const markers = getMarkers(unitsPerPoint).filter((anchor) => containsPoint(bounds, anchor));
  const ringedAnchors = Object.keys(fills)
    .flatMap((countryId) => getTerritory(countryId).anchors)
    .filter(({ landRadius }) => landRadius / unitsPerPoint < MAX_RINGED_RADIUS_POINTS);

  const renderCircle = ({ x, y }: Point, radius: number, fill = 'none'): ReactElement => (
    <Circle key={`${x} ${y}`} cx={x} cy={y} r={radius * unitsPerPoint} fill={fill} />
  );

  return (
    <>
      <G stroke={colors.mapBorder} strokeWidth={unitsPerPoint}>
        {markers
          .filter(({ countryId }) => !fills[countryId])
          .map((anchor) => renderCircle(anchor, DOT_RADIUS_POINTS, colors.mapLand))}
      </G>
      <G stroke={colors.textHeading} strokeWidth={HIGHLIGHT_STROKE_POINTS * unitsPerPoint}>
        {ringedAnchors.map((anchor) => renderCircle(anchor, RING_RADIUS_POINTS))}
        {markers
          .filter(({ countryId }) => fills[countryId])
          .map((anchor) =>
            renderCircle(anchor, HIGHLIGHTED_DOT_RADIUS_POINTS, fills[anchor.countryId]),
          )}
      </G>
    </>
  );
}
