import type { Point } from '@/src/types/country';
import type { Size } from '@/src/types/map';

import { clamp } from './camera';

/** SVG text attributes; `y` is the baseline. */
interface TextPosition extends Point {
  textAnchor: 'start' | 'middle' | 'end';
}

export const CAPITAL_FONT_SIZE = 14;

/** SVG text has no layout to measure, so its width is estimated, slightly high. */
const CHARACTER_WIDTH = 0.6 * CAPITAL_FONT_SIZE;
const BASELINE_OFFSET = 0.35 * CAPITAL_FONT_SIZE;
const HORIZONTAL_GAP = 10;
const VERTICAL_GAP = 17;

/** Puts `name` beside the marker at `point`, away from the country's center where it fits. */
export function getCapitalLabelPosition(name: string, point: Point, viewport: Size): TextPosition {
  const width = name.length * CHARACTER_WIDTH;
  const y = point.y + BASELINE_OFFSET;
  const fitsLeft = point.x - HORIZONTAL_GAP >= width;
  const fitsRight = point.x + HORIZONTAL_GAP + width <= viewport.width;
  const prefersLeft = point.x < viewport.width / 2 || !fitsRight;

  if (fitsLeft && prefersLeft) return { x: point.x - HORIZONTAL_GAP, y, textAnchor: 'end' };
  if (fitsRight) return { x: point.x + HORIZONTAL_GAP, y, textAnchor: 'start' };
  return {
    x: clamp(point.x, width / 2, viewport.width - width / 2),
    y: point.y < viewport.height / 2 ? y + VERTICAL_GAP : y - VERTICAL_GAP,
    textAnchor: 'middle',
  };
}
