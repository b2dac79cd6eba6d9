import type { Camera, Size } from '@/src/types/map';

import { toScreenPoint, toWorldPoint } from './camera';
import { WORLD_SIZE } from './projection';

/** A view of `size` screen points that shows what `camera` sees. */
interface Layer {
  camera: Camera;
  size: Size;
}

type LayerTransform = [
  { translateX: number },
  { translateY: number },
  { scaleX: number },
  { scaleY: number },
];

/** The detail layer extends past the viewport, so that a short pan stays sharp. */
const OVERSCAN_RATIO = 1.5;

/** react-native-svg allocates a bitmap of the view's size, and a larger one can crash Android. */
const MAX_BITMAP_SIDE_PIXELS = 4096;

const WORLD_LAYER_UNITS_PER_POINT = 25;

export const WORLD_LAYER: Layer = {
  camera: {
    x: WORLD_SIZE.width / 2,
    y: WORLD_SIZE.height / 2,
    unitsPerPoint: WORLD_LAYER_UNITS_PER_POINT,
  },
  size: {
    width: WORLD_SIZE.width / WORLD_LAYER_UNITS_PER_POINT,
    height: WORLD_SIZE.height / WORLD_LAYER_UNITS_PER_POINT,
  },
};

export function getDetailLayer(camera: Camera, viewport: Size, pixelRatio: number): Layer {
  const getLength = (viewportLength: number): number =>
    Math.floor(Math.min(viewportLength * OVERSCAN_RATIO, MAX_BITMAP_SIDE_PIXELS / pixelRatio));
  return { camera, size: { width: getLength(viewport.width), height: getLength(viewport.height) } };
}

/** Returns the transform, about the top left corner, that aligns `layer` with its `parent`. */
export function getLayerTransform(layer: Layer, parent: Layer): LayerTransform {
  'worklet';
  const corner = toWorldPoint({ x: 0, y: 0 }, layer.camera, layer.size);
  const { x, y } = toScreenPoint(corner, parent.camera, parent.size);
  const scale = layer.camera.unitsPerPoint / parent.camera.unitsPerPoint;
  // `{ scale }` would also scale z. At full zoom the determinant is then below 1e-5, where Android
  // treats the matrix as singular and hides the view.
  return [{ translateX: x }, { translateY: y }, { scaleX: scale }, { scaleY: scale }];
}
