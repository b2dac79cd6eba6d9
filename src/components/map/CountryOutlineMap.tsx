import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';

import { getCountry } from '@/src/data/countries';
import { getNameInSentence } from '@/src/features/atlas/names';
import { formatViewBox, getSize } from '@/src/features/map/bounds';
import { getOutline, isScattered } from '@/src/features/map/outline';
import { getOutlineFrame, OUTLINE_ASPECT_RATIOS } from '@/src/features/map/outlineFrame';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { Size } from '@/src/types/map';

import { CapitalMarker } from './CapitalMarker';
import { MapSurface } from './MapSurface';

const BORDER_WIDTH_POINTS = 0.8;

/** Atolls would be invisible at their true size. */
const ISLET_WIDTH_POINTS = 4;

/** An undistorted map of a country's main territory, with its capital. It takes the full width. */
export function CountryOutlineMap({ countryId }: { countryId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet } = useScreenLayout();
  const country = getCountry(countryId);
  const outline = useMemo(() => getOutline(countryId), [countryId]);
  const hasIslets = useMemo(() => isScattered(outline), [outline]);
  const aspectRatio = OUTLINE_ASPECT_RATIOS[isTablet ? 'tablet' : 'phone'];
  const frame = getOutlineFrame(outline.mainBounds, aspectRatio);

  function renderOutline(viewport: Size): ReactElement {
    const { countryPath, surroundingPath, capitalPoint } = outline;
    const unitsPerPoint = getSize(frame).width / viewport.width;
    const renderPath = (d: string, fill: string, stroke: string, width: number): ReactElement => (
      <Path
        d={d}
        fill={fill}
        fillRule="evenodd"
        stroke={stroke}
        strokeWidth={width * unitsPerPoint}
        strokeLinejoin="round"
      />
    );

    const isletBorderWidth = ISLET_WIDTH_POINTS + 2 * BORDER_WIDTH_POINTS;

    return (
      <Svg width={viewport.width} height={viewport.height} viewBox={formatViewBox(frame)}>
        {renderPath(surroundingPath, colors.mapLand, colors.mapBorder, BORDER_WIDTH_POINTS)}
        {hasIslets ? (
          <>
            {renderPath(countryPath, 'none', colors.mapBorder, isletBorderWidth)}
            {renderPath(countryPath, colors.primary, colors.primary, ISLET_WIDTH_POINTS)}
          </>
        ) : (
          renderPath(countryPath, colors.primary, colors.mapBorder, BORDER_WIDTH_POINTS)
        )}
        <G transform={`translate(${frame[0]} ${frame[1]}) scale(${unitsPerPoint})`}>
          <CapitalMarker
            name={country.capital}
            point={{
              x: (capitalPoint.x - frame[0]) / unitsPerPoint,
              y: (capitalPoint.y - frame[1]) / unitsPerPoint,
            }}
            viewport={viewport}
          />
        </G>
      </Svg>
    );
  }

  return (
    <MapSurface
      label={t('map.outlineLabel', { name: getNameInSentence(country), capital: country.capital })}
      aspectRatio={aspectRatio}
    >
      {renderOutline}
    </MapSurface>
  );
}
