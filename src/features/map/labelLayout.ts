import type { Point } from '@/src/types/country';
import type { Anchor, Camera, Size } from '@/src/types/map';

import { clamp, toScreenPoint } from './camera';

interface Label {
  anchor: Anchor;
  size: Size;
  isAbove: boolean;
  leftInset: number;
}

/** In screen points. */
interface LabelLayout {
  /** The label's top left corner. */
  origin: Point;
  /** The point on the label's edge that faces the anchor. */
  pointer: Point;
}

/** The gap to the anchor clears a marker, and grows with the country to leave its shape visible. */
const MIN_GAP = 15;
const MAX_GAP = 26;
const POINTER_LENGTH = 7;
const CORNER_RADIUS = 18;
const EDGE_PADDING = 4;

/** Centers `label` on its anchor, then shifts it into view as far as its pointer stays attached. */
export function getLabelLayout(label: Label, camera: Camera, viewport: Size): LabelLayout {
  'worklet';
  const { anchor, size, isAbove, leftInset } = label;
  const { x, y } = toScreenPoint(anchor, camera, viewport);
  const gap = clamp(anchor.landRadius / camera.unitsPerPoint + POINTER_LENGTH, MIN_GAP, MAX_GAP);
  const edgeY = isAbove ? y - gap : y + gap;
  const leftInView = clamp(
    x - size.width / 2,
    leftInset + EDGE_PADDING,
    viewport.width - size.width - EDGE_PADDING,
  );
  return {
    origin: {
      x: clamp(leftInView, x - size.width + CORNER_RADIUS, x - CORNER_RADIUS),
      y: isAbove ? edgeY - size.height : edgeY,
    },
    pointer: { x, y: edgeY },
  };
}
