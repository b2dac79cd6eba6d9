import type { ReactElement } from 'react';
import { Circle, Text } from 'react-native-svg';

import { CAPITAL_FONT_SIZE, getCapitalLabelPosition } from '@/src/features/map/capitalLabel';
import { useTheme } from '@/src/theme/ThemeProvider';
import { fontFamily } from '@/src/theme/tokens';
import type { Point } from '@/src/types/country';
import type { Size } from '@/src/types/map';

interface CapitalMarkerProps {
  name: string;
  point: Point;
  viewport: Size;
}

const DOT_RADIUS = 5;
const DOT_BORDER_WIDTH = 2;
const HALO_WIDTH = 3;

/** SVG elements in screen points: a dot, and `name` with a halo that keeps it legible anywhere. */
export function CapitalMarker({ name, point, viewport }: CapitalMarkerProps): ReactElement {
  const { colors } = useTheme();
  const textProps = {
    ...getCapitalLabelPosition(name, point, viewport),
    fontFamily: fontFamily.extraBold,
    fontSize: CAPITAL_FONT_SIZE,
  };

  return (
    <>
      <Text
        {...textProps}
        fill="none"
        stroke={colors.surface}
        strokeWidth={HALO_WIDTH}
        strokeLinejoin="round"
      >
        {name}
      </Text>
      <Text {...textProps} fill={colors.textHeading}>
        {name}
      </Text>
      <Circle
        cx={point.x}
        cy={point.y}
        r={DOT_RADIUS}
        fill={colors.accent}
        stroke={colors.textOnFill}
        strokeWidth={DOT_BORDER_WIDTH}
      />
    </>
  );
}
