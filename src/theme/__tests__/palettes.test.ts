import { type ColorToken, palettes } from '../palettes';

const NEUTRAL_BACKGROUNDS: ColorToken[] = ['background', 'surface'];

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorToken, ColorToken[]>> = {
  textHeading: [...NEUTRAL_BACKGROUNDS, 'mapOcean', 'mapLand'],
  textOnFill: ['primary', 'error', 'accent'],
  textOnInverse: ['inverseSurface'],
};

const colorPairs = (Object.keys(palettes.light) as ColorToken[])
  .filter((token) => token.startsWith('text'))
  .flatMap((text) =>
    (BACKGROUNDS_BY_TEXT_COLOR[text] ?? NEUTRAL_BACKGROUNDS).map((background) => ({
      text,
      background,
    })),
  );

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['lightHighContrast', 7],
  ['darkHighContrast', 7],
] as const)('%s palette', (paletteName, minimumRatio) => {
  const palette = palettes[paletteName];

  test.each(colorPairs)(
    `$text on $background reaches ${minimumRatio}:1`,
    ({ text, background }) => {
      expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(
        minimumRatio,
      );
    },
  );
});
