import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { mascotColors } from '@/src/theme/palettes';

export type MascotMood = 'idle' | 'happy' | 'surprised';

export function MascotFace({ mood }: { mood: MascotMood }): ReactElement {
  const { outline, mouth, white } = mascotColors;

  switch (mood) {
    case 'idle':
      return (
        <G fill={outline}>
          <Circle cx={166} cy={80} r={5.5} />
          <Circle cx={194} cy={80} r={5.5} />
          <Path d="M171 95q9 8 18 0" fill="none" stroke={outline} strokeWidth={4} />
        </G>
      );
    case 'happy':
      return (
        <G stroke={outline} strokeWidth={4}>
          <Path d="M159 82q7-10 14 0M187 82q7-10 14 0" fill="none" />
          <Path d="M168 92h24q-1 14-12 14t-12-14z" fill={mouth} />
        </G>
      );
    case 'surprised':
      return (
        <G fill={outline}>
          <Circle cx={166} cy={79} r={8} fill={white} stroke={outline} strokeWidth={3} />
          <Circle cx={194} cy={79} r={8} fill={white} stroke={outline} strokeWidth={3} />
          <Circle cx={166} cy={80} r={3.5} />
          <Circle cx={194} cy={80} r={3.5} />
          <Ellipse cx={180} cy={100} rx={5} ry={6} />
        </G>
      );
  }
}
