import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { mascotColors } from '@/src/theme/palettes';

const TAIL_PATH = 'M24 124 5 138q14 5 28-1z';
const SHELL_PATH = 'M22 128C16 72 46 34 90 34s74 38 68 94z';
const CONTINENTS_PATH =
  'M46 58q10-12 24-14 8 7 0 14t-5 14q12 2 15 12t-8 18q-3 14-10 16-5-12-5-22-8-7-2-18-12-6-9-20z' +
  'M100 48q14-6 28 6 12 10 16 22-10 2-14 8 2 16-8 30-9 0-10-18-18 2-18-12 1-11 14-12 4-4-2-7-10-6-6-17z';

export function MascotBody(): ReactElement {
  const { outline, skin, ocean, land, white, cheek } = mascotColors;

  return (
    <>
      <G stroke={outline} strokeWidth={5} fill={skin}>
        <Path d={TAIL_PATH} />
        <Rect x={38} y={124} width={32} height={44} rx={15} />
        <Rect x={108} y={124} width={32} height={44} rx={15} />
        <Path d={SHELL_PATH} fill={ocean} />
        <Path d={CONTINENTS_PATH} fill={land} strokeWidth={3} />
        <Rect x={15} y={122} width={150} height={18} rx={9} fill={white} />
        <Rect x={142} y={50} width={76} height={68} rx={33} />
      </G>
      <Circle cx={156} cy={95} r={5} fill={cheek} />
      <Circle cx={204} cy={95} r={5} fill={cheek} />
    </>
  );
}
