import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isWorkletFunction } from 'react-native-worklets';

import { containsPoint } from '@/src/features/map/bounds';
import {
  getDrawnCamera,
  getDrawnFill,
  getScreenPoint,
  layOutMap,
  MAP_VIEWPORT,
  panMap,
  pinchMap,
  tapCountry,
  tapMap,
} from '@/test/helpers/mapGestures';

import { WorldMap } from '../WorldMap';

// Camera animations run on real timers.
configure({ asyncUtilTimeout: 10_000 });

async function renderMap(props = {}) {
  const onRender = jest.fn();
  render(
    <Profiler id="map" onRender={onRender}>
      <WorldMap frame="Africa" label="Map" {...props} />
    </Profiler>,
  );
  await layOutMap();
  onRender.mockClear();
  return { onRender };
}

/** `fireGestureHandler` always ends its gesture; this leaves the fingers on the screen. */
async function holdGesture(testId: string, updates: object[]) {
  const { handlerTag } = getByGestureTestId(testId);
  const changeState = (oldState: State, state: State) =>
    act(async () => {
      const event = { handlerTag, oldState, state, velocityX: 0, velocityY: 0, ...updates[0] };
      DeviceEventEmitter.emit('onGestureHandlerStateChange', event);
    });
  await changeState(State.BEGAN, State.ACTIVE);
  for (const update of updates) {
    const event = { handlerTag, state: State.ACTIVE, ...update };
    await act(async () => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
  }
  return { release: () => changeState(State.ACTIVE, State.END) };
}

/** `scheduleOnRN` and the React callbacks that it receives, and a function that Jest replaces. */
const EXEMPT_FUNCTION_NAMES = ['scheduleOnRN', 'settleCamera', 'onTap', 'cancelAnimation'];

/**
 * Follows the closures that the worklets Babel plugin captured. Jest runs any function, but a phone
 * crashes on one that lacks the directive, or that was still undefined when its caller was defined.
 */
function findNonWorklets(entries): string[] {
  return entries.flatMap(([name, value]) => {
    if (value === undefined) return [name];
    if (typeof value !== 'function' || EXEMPT_FUNCTION_NAMES.includes(name)) return [];
    return isWorkletFunction(value) ? findNonWorklets(Object.entries(value.__closure)) : [name];
  });
}

const PAN_UPDATES = [10, 20, 30].map((translationX) => ({ translationX, translationY: 0 }));
const PINCH_UPDATES = [1.2, 1.6, 2].map((scale) => ({ scale, focalX: 100, focalY: 100 }));

test('a pan moves the land with the finger', async () => {
  await renderMap();
  const { x, y } = getScreenPoint('KEN');

  await panMap({ x: -60, y: 25 });

  expect(getScreenPoint('KEN')).toEqual({ x: expect.closeTo(x - 60), y: expect.closeTo(y + 25) });
});

test('a fast pan continues after the release', async () => {
  await renderMap();
  const { x } = getScreenPoint('KEN');

  await panMap({ x: -20, y: 0 }, { x: -500, y: 0 });

  await waitFor(() => expect(getScreenPoint('KEN').x).toBeCloseTo(x - 120));
});

test('a pinch keeps the location between the fingers fixed', async () => {
  await renderMap();
  const { x, y } = getScreenPoint('KEN');
  const { unitsPerPoint } = getDrawnCamera();

  await pinchMap(3, { x, y });

  expect(getDrawnCamera().unitsPerPoint).toBeCloseTo(unitsPerPoint / 3);
  expect(getScreenPoint('KEN')).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test.each([
  ['map-pan', PAN_UPDATES],
  ['map-pinch', PINCH_UPDATES],
])('%s renders nothing until its release, and then once', async (testId, updates) => {
  const { onRender } = await renderMap();

  const gesture = await holdGesture(testId, updates);
  expect(onRender).not.toHaveBeenCalled();

  await gesture.release();
  expect(onRender).toHaveBeenCalledTimes(1);
});

test('the end of a pinch renders nothing while a finger still pans', async () => {
  const { onRender } = await renderMap();
  await holdGesture('map-pan', PAN_UPDATES);
  const pinch = await holdGesture('map-pinch', PINCH_UPDATES);

  await pinch.release();

  expect(onRender).not.toHaveBeenCalled();
});

test.each([
  ['Zoom in', 0.5],
  ['Zoom out', 2],
])('the %s button multiplies unitsPerPoint by %d', async (name, factor) => {
  await renderMap();
  const expected = getDrawnCamera().unitsPerPoint * factor;

  fireEvent.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(getDrawnCamera().unitsPerPoint).toBeCloseTo(expected));
});

test('the Zoom in button is disabled at the closest zoom', async () => {
  await renderMap();

  await pinchMap(1000);

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
});

test('the reset button returns to the opening frame', async () => {
  await renderMap();
  const openingCamera = getDrawnCamera();
  await pinchMap(4, { x: 40, y: 40 });

  fireEvent.press(screen.getByRole('button', { name: 'Reset the map view' }));

  await waitFor(() => expect(getDrawnCamera()).toEqual(openingCamera));
});

test('a moved map keeps its center and zoom on rotation', async () => {
  await renderMap();
  await pinchMap(4, { x: 200, y: 150 });
  const { x, y, unitsPerPoint } = getDrawnCamera();

  await layOutMap({ width: 600, height: 240 });

  expect(getDrawnCamera()).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    unitsPerPoint: expect.closeTo(unitsPerPoint),
  });
});

test('a tiny country loses its marker once its land is large enough to see', async () => {
  await renderMap();
  expect(screen.getByTestId('map-marker-MUS')).toBeOnTheScreen();

  await pinchMap(8, getScreenPoint('MUS'));

  expect(screen.queryByTestId('map-marker-MUS')).not.toBeOnTheScreen();
});

test('fills colors a country but not its enclave', async () => {
  await renderMap({ fills: { ZAF: 'green' } });

  expect(getDrawnFill('ZAF')).toBe('green');
  expect(getDrawnFill('LSO')).toBe(getDrawnFill('KEN'));
});

test('focusIds brings a distant country into view', async () => {
  await renderMap({ focusIds: ['JPN'] });
  const viewportBounds = [0, 0, MAP_VIEWPORT.width, MAP_VIEWPORT.height] as const;

  await waitFor(() => expect(containsPoint(viewportBounds, getScreenPoint('JPN'))).toBe(true));
});

test('onCountryPress receives the tapped country', async () => {
  const onCountryPress = jest.fn();
  await renderMap({ onCountryPress });

  await tapCountry('TCD');

  expect(onCountryPress.mock.calls).toEqual([['TCD']]);
});

test('onCountryPress receives null for a tap on the sea', async () => {
  const onCountryPress = jest.fn();
  await renderMap({ onCountryPress });

  await tapMap({ x: 80, y: 280 });

  expect(onCountryPress.mock.calls).toEqual([[null]]);
});

test.each(['map-pan', 'map-pinch', 'map-tap'])('%s calls only worklets', async (testId) => {
  await renderMap();
  const callbacks = Object.entries(getByGestureTestId(testId).handlers).filter(
    ([, value]) => typeof value === 'function',
  );

  expect(callbacks).not.toEqual([]);
  expect(findNonWorklets(callbacks)).toEqual([]);
});
