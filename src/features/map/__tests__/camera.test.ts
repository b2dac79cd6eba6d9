import fc from 'fast-check';

import { containsPoint } from '../bounds';
import {
  clampCamera,
  fitCamera,
  getMaxUnitsPerPoint,
  MIN_UNITS_PER_POINT,
  panCamera,
  toScreenPoint,
  toWorldPoint,
  zoomCamera,
} from '../camera';
import { getDetailLayer, getLayerTransform, WORLD_LAYER } from '../layers';
import { WORLD_SIZE } from '../projection';

const PHONE = { width: 320, height: 330 };

const anyLength = fc.integer({ min: 150, max: 1400 });
const anyViewport = fc.record({ width: anyLength, height: anyLength });
const anyCoordinate = fc.integer({ min: -50_000, max: 50_000 });
const anyPoint = fc.record({ x: anyCoordinate, y: anyCoordinate });
const anyCamera = fc.record({
  x: anyCoordinate,
  y: anyCoordinate,
  unitsPerPoint: fc.double({ min: 0.01, max: 500, noNaN: true }),
});

test('toWorldPoint inverts toScreenPoint', () => {
  fc.assert(
    fc.property(anyPoint, anyCamera, anyViewport, (point, camera, viewport) => {
      const result = toWorldPoint(toScreenPoint(point, camera, viewport), camera, viewport);

      expect(result).toEqual({ x: expect.closeTo(point.x), y: expect.closeTo(point.y) });
    }),
  );
});

test('clampCamera keeps the zoom within its limits', () => {
  fc.assert(
    fc.property(anyCamera, anyViewport, (camera, viewport) => {
      const { unitsPerPoint } = clampCamera(camera, viewport);

      expect(unitsPerPoint).toBeGreaterThanOrEqual(MIN_UNITS_PER_POINT);
      expect(unitsPerPoint).toBeLessThanOrEqual(getMaxUnitsPerPoint(viewport));
    }),
  );
});

test('panCamera never moves the center off the world map', () => {
  fc.assert(
    fc.property(anyCamera, anyPoint, anyViewport, (camera, offset, viewport) => {
      const result = panCamera(camera, offset, viewport);

      expect(containsPoint([0, 0, WORLD_SIZE.width, WORLD_SIZE.height], result)).toBe(true);
    }),
  );
});

test.each([0.5, 3, 1000])('zoomCamera by %d keeps the location under focus fixed', (factor) => {
  const camera = { x: 10_000, y: 4_000, unitsPerPoint: 5 };
  const focus = { x: 40, y: 300 };
  const { x, y } = toWorldPoint(focus, camera, PHONE);

  const zoomed = zoomCamera(camera, factor, focus, PHONE);

  expect(toWorldPoint(focus, zoomed, PHONE)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('fitCamera centers bounds and fits their longer side inside padding', () => {
  const camera = fitCamera([9_000, 4_000, 11_000, 4_500], PHONE, 60);

  expect(camera).toEqual({ x: 10_000, y: 4_250, unitsPerPoint: 10 });
});

test('getDetailLayer stays within 4,096 pixels a side', () => {
  fc.assert(
    fc.property(anyCamera, anyViewport, fc.constantFrom(1, 2.625, 4), (camera, viewport, ratio) => {
      const { width, height } = getDetailLayer(camera, viewport, ratio).size;

      expect(Math.max(width, height) * ratio).toBeLessThanOrEqual(4096);
    }),
  );
});

test('getLayerTransform moves a point of the layer to where its parent shows that point', () => {
  fc.assert(
    fc.property(anyPoint, anyCamera, anyViewport, (point, camera, size) => {
      const { x, y } = toScreenPoint(point, WORLD_LAYER.camera, WORLD_LAYER.size);

      const [{ translateX }, { translateY }, { scaleX }, { scaleY }] = getLayerTransform(
        WORLD_LAYER,
        {
          camera,
          size,
        },
      );

      expect(toScreenPoint(point, camera, size)).toEqual({
        x: expect.closeTo(translateX + x * scaleX),
        y: expect.closeTo(translateY + y * scaleY),
      });
    }),
  );
});

test("the detail layer's transform at full zoom is not singular on Android", () => {
  const camera = { x: 0, y: 0, unitsPerPoint: MIN_UNITS_PER_POINT };

  const [, , { scaleX }, { scaleY }] = getLayerTransform({ camera, size: PHONE }, WORLD_LAYER);

  expect(scaleX * scaleY).toBeGreaterThan(1e-5);
});
