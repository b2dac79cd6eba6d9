import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getCountry } from '@/src/data/countries';
import { getFlagArtwork, getFlagImage } from '@/src/data/flags';
import { defineStyles } from '@/src/theme/defineStyles';
import { useTheme } from '@/src/theme/ThemeProvider';
import { FLAG_VIEW_BOX_WIDTH } from '@/src/types/flag';

const CORNER_RADIUS = 3;

interface FlagProps {
  countryId: string;
  /** With `height`, the box in which the flag is centered at its true aspect ratio. */
  width: number;
  height: number;
  /** Describes the design to screen readers; otherwise they skip the flag. */
  labeled?: boolean;
}

export const Flag = memo(function Flag({
  countryId,
  width,
  height,
  labeled = false,
}: FlagProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { flagAsset, flagDescription } = getCountry(countryId);
  const { aspectRatio, shapes, outline } = getFlagArtwork(flagAsset);
  const flagWidth = Math.min(width, height * aspectRatio);
  const flagSize = { width: flagWidth, height: flagWidth / aspectRatio };
  // <Svg> truncates a numeric width and height to integers, so it fills a sized parent instead.
  const svgProps = {
    width: '100%',
    height: '100%',
    viewBox: `0 0 ${FLAG_VIEW_BOX_WIDTH} ${FLAG_VIEW_BOX_WIDTH / aspectRatio}`,
    preserveAspectRatio: 'none',
    style: StyleSheet.absoluteFill,
  };

  return (
    <View
      style={[styles.box, { width, height }]}
      role="img"
      accessible={labeled}
      aria-hidden={!labeled}
      aria-label={labeled ? flagDescription : undefined}
    >
      <View style={[flagSize, !outline && styles.roundedCorners]}>
        {shapes ? (
          <Svg {...svgProps}>
            {shapes.map((shape, index) => (
              <Path key={index} {...shape} />
            ))}
          </Svg>
        ) : (
          // resizeMethod makes Android decode the image at the size of the view.
          <Image
            source={getFlagImage(flagAsset)}
            style={flagSize}
            resizeMethod="resize"
            fadeDuration={0}
          />
        )}
        {outline ? (
          <Svg {...svgProps}>
            <Path
              d={outline}
              fill="none"
              stroke={colors.mapBorder}
              strokeWidth={(StyleSheet.hairlineWidth * FLAG_VIEW_BOX_WIDTH) / flagWidth}
            />
          </Svg>
        ) : (
          <View style={[StyleSheet.absoluteFill, styles.border]} />
        )}
      </View>
    </View>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  box: { alignItems: 'center', justifyContent: 'center' },
  roundedCorners: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  border: {
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.mapBorder,
  },
}));
