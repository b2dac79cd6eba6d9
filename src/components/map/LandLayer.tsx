import { memo, type ReactElement, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { formatViewBox } from '@/src/features/map/bounds';
import { getVisibleBounds } from '@/src/features/map/camera';
import { getLandPaths } from '@/src/features/map/shapes';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { Camera, MapFills, Size } from '@/src/types/map';

interface LandLayerProps {
  camera: Camera;
  size: Size;
  fills: MapFills;
  outlinedIds?: readonly string[];
  testID?: string;
  /** SVG elements in world map coordinates, drawn over the land. */
  children?: ReactNode;
}

const BORDER_WIDTH_POINTS = 0.8;
const OUTLINE_WIDTH_POINTS = 1.2;

/** In world map units; thins the borders at world zoom, where they would hide small countries. */
const MAX_BORDER_WIDTH = 20;

/** Draws the land that `camera` sees, with one native path per color instead of one per country. */
export const LandLayer = memo(function LandLayer({
  camera,
  size,
  fills,
  outlinedIds = [],
  testID = 'map-land',
  children,
}: LandLayerProps): ReactElement {
  const { colors } = useTheme();
  const bounds = getVisibleBounds(camera, size);
  const landPaths = getLandPaths(bounds, camera.unitsPerPoint);
  const outlines = landPaths.filter(
    ({ countryId }) => countryId && outlinedIds.includes(countryId),
  );

  const pathsByColor = new Map<string, string>();
  for (const { countryId, path } of landPaths) {
    const color = countryId === null ? colors.mapMutedLand : (fills[countryId] ?? colors.mapLand);
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);
  }

  return (
    <Svg testID={testID} width={size.width} height={size.height} viewBox={formatViewBox(bounds)}>
      {[...pathsByColor].map(([color, path]) => (
        <Path
          key={color}
          d={path}
          fill={color}
          fillRule="evenodd"
          stroke={colors.mapBorder}
          strokeWidth={Math.min(BORDER_WIDTH_POINTS * camera.unitsPerPoint, MAX_BORDER_WIDTH)}
          strokeLinejoin="bevel"
        />
      ))}
      {outlines.map(({ countryId, path }) => (
        <Path
          key={countryId}
          d={path}
          fill="none"
          stroke={colors.textHeading}
          strokeWidth={OUTLINE_WIDTH_POINTS * camera.unitsPerPoint}
          strokeLinejoin="round"
        />
      ))}
      {children}
    </Svg>
  );
});
