import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/src/theme/defineStyles';
import type { ColorToken } from '@/src/theme/palettes';
import { useTheme } from '@/src/theme/ThemeProvider';

export function Swatch({ color }: { color: ColorToken }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return <View style={[styles.swatch, { backgroundColor: colors[color] }]} />;
}

const useStyles = defineStyles(({ colors }) => ({
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1, borderColor: colors.mapBorder },
}));
