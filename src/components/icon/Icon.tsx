import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/src/theme/palettes';
import { useTheme } from '@/src/theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the text or control around it carries the meaning. */
export function Icon({ name, size = 22, color = 'textHeading' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
