import fc from 'fast-check';

import { countries } from '@/src/data/countries';
import { worldMap } from '@/src/data/worldMap';

import { getMainAnchor } from '../anchors';
import { containsPoint, getDistance } from '../bounds';
import { getVisibleBounds } from '../camera';
import { getFocusCamera, getFrameCamera, getLocatorCamera } from '../framing';
import { getLabelLayout } from '../labelLayout';
import { getDetailLayer } from '../layers';
import { parseRing, splitPath } from '../rings';
import { getLandPaths } from '../shapes';

const PHONE = { width: 320, height: 330 };
const TABLET = { width: 1100, height: 800 };
const CARD = { width: 280, height: 190 };
const LABEL_SIZE = { width: 140, height: 26 };

const countryIds = countries.map(({ id }) => id);

function isLabelInView(countryId, isAbove, camera, viewport) {
  const label = { anchor: getMainAnchor(countryId), size: LABEL_SIZE, isAbove, leftInset: 0 };
  const { origin } = getLabelLayout(label, camera, viewport);
  const [maxX, maxY] = [viewport.width - LABEL_SIZE.width, viewport.height - LABEL_SIZE.height];
  return containsPoint([0, 0, maxX, maxY], origin);
}

test('getFrameCamera rejects an unknown frame', () => {
  expect(() => getFrameCamera('Atlantis', PHONE)).toThrow('received "Atlantis"');
});

test.each([PHONE, CARD])(
  'getFocusCamera fits the labels of any two countries in %j',
  (viewport) => {
    const pair = fc.uniqueArray(fc.constantFrom(...countryIds), { minLength: 2, maxLength: 2 });

    fc.assert(
      fc.property(pair, (ids) => {
        const [upperId, lowerId] = [...ids].sort((a, b) => getMainAnchor(a).y - getMainAnchor(b).y);

        const camera = getFocusCamera(ids, viewport);

        expect(isLabelInView(upperId, true, camera, viewport)).toBe(true);
        expect(isLabelInView(lowerId, false, camera, viewport)).toBe(true);
      }),
      { numRuns: 2_000 },
    );
  },
);

test('getFocusCamera zooms in to tell adjacent islands apart', () => {
  const { unitsPerPoint } = getFocusCamera(['KNA', 'ATG'], PHONE);

  expect(getDistance(getMainAnchor('KNA'), getMainAnchor('ATG')) / unitsPerPoint).toBeCloseTo(40);
});

test('getLocatorCamera fits the label of every country in a card', () => {
  const clipped = countryIds.filter(
    (id) => !isLabelInView(id, true, getLocatorCamera(id, CARD), CARD),
  );

  expect(clipped).toEqual([]);
});

test.each([PHONE, TABLET])('no frame draws over 20,000 vertices in %j', (viewport) => {
  const vertexCounts = Object.keys(worldMap.frames).map((frame) => {
    const { camera, size } = getDetailLayer(getFrameCamera(frame, viewport), viewport, 2);
    return getLandPaths(getVisibleBounds(camera, size), camera.unitsPerPoint)
      .flatMap(({ path }) => splitPath(path))
      .flatMap(parseRing).length;
  });

  expect(Math.max(...vertexCounts)).toBeLessThanOrEqual(20_000);
});
