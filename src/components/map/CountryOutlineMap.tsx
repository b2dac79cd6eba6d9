import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/src/components/text/AppText';
import { getCountry } from '@/src/data/countries';
import { getNameInSentence } from '@/src/features/atlas/names';
import { formatViewBox, getSize } from '@/src/features/map/bounds';
import { getOutline, isScattered } from '@/src/features/map/outline';
import { getOutlineFrame, OUTLINE_ASPECT_RATIOS } from '@/src/features/map/outlineFrame';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { defineStyles } from '@/src/theme/defineStyles';
import { useTheme } from '@/src/theme/ThemeProvider';
import type { Point } from '@/src/types/country';
import type { Size } from '@/src/types/map';

import { MapSurface } from './MapSurface';

interface CapitalLabelProps {
  name: string;
  /** The capital's marker, in screen points. */
  point: Point;
  viewport: Size;
}

// In screen points.
const BORDER_WIDTH = 0.8;
const ISLET_WIDTH = 5;
const CAPITAL_RADIUS = 5;
const CAPITAL_BORDER_WIDTH = 2;
const LABEL_GAP = 10;
const LABEL_ROW_HEIGHT = 56;

const MAX_FONT_SCALE = 1.3;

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

    return (
      <>
        <Svg width={viewport.width} height={viewport.height} viewBox={formatViewBox(frame)}>
          {renderPath(surroundingPath, colors.mapLand, colors.mapBorder, BORDER_WIDTH)}
          {hasIslets ? (
            <>
              {renderPath(countryPath, 'none', colors.mapBorder, ISLET_WIDTH + 2 * BORDER_WIDTH)}
              {renderPath(countryPath, colors.primary, colors.primary, ISLET_WIDTH)}
            </>
          ) : (
            renderPath(countryPath, colors.primary, colors.mapBorder, BORDER_WIDTH)
          )}
          <Circle
            cx={capitalPoint.x}
            cy={capitalPoint.y}
            r={CAPITAL_RADIUS * unitsPerPoint}
            fill={colors.accent}
            stroke={colors.textOnFill}
            strokeWidth={CAPITAL_BORDER_WIDTH * unitsPerPoint}
          />
        </Svg>
        <CapitalLabel
          name={country.capital}
          point={{
            x: (capitalPoint.x - frame[0]) / unitsPerPoint,
            y: (capitalPoint.y - frame[1]) / unitsPerPoint,
          }}
          viewport={viewport}
        />
      </>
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

/** The label goes outward from the country's center, unless that side has under this share. */
const MIN_LABEL_WIDTH_SHARE = 0.36;

function CapitalLabel({ name, point, viewport }: CapitalLabelProps): ReactElement {
  const styles = useStyles();
  const share = point.x / viewport.width;
  const hasOutwardRoom = Math.min(share, 1 - share) >= MIN_LABEL_WIDTH_SHARE;
  const isLeft = hasOutwardRoom ? share < 0.5 : share > 0.5;

  return (
    <View
      style={[
        styles.labelRow,
        { top: point.y - LABEL_ROW_HEIGHT / 2 },
        isLeft
          ? { left: 0, right: viewport.width - point.x + LABEL_GAP, alignItems: 'flex-end' }
          : { left: point.x + LABEL_GAP, right: 0, alignItems: 'flex-start' },
      ]}
    >
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {name}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius }) => ({
  labelRow: { position: 'absolute', height: LABEL_ROW_HEIGHT, justifyContent: 'center' },
  label: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
}));
