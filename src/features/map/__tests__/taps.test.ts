import fc from 'fast-check';

import { countries } from '@/src/data/countries';
import { getTerritory } from '@/src/data/worldMap';

import { getMainAnchor, tinyCountryAnchors } from '../anchors';
import { containsPoint, getCenter } from '../bounds';
import { clampCamera, MIN_UNITS_PER_POINT, toScreenPoint, toWorldPoint } from '../camera';
import { getFrameCamera } from '../framing';
import { findCountryAtPoint } from '../hitTest';
import { findTappedCountry, resolveTap } from '../taps';

/** The map of a question on a 360 × 640 screen, and the zoom buttons on it. */
const VIEWPORT = { width: 320, height: 326 };
const TAPPABLE_BOUNDS = [8, 8, 312, 318] as const;
const BUTTON_BOUNDS = [0, 160, 62, 326] as const;

const CONTINENT_ZOOM = 12;

function createAnswer(countryId: string) {
  return { type: 'answer', countryId };
}

/** A tap `offsetX` screen points east of the country's anchor. */
function createTap(countryId: string, offsetX = 0, unitsPerPoint = CONTINENT_ZOOM) {
  const { x, y } = getMainAnchor(countryId);
  return { point: { x: x + offsetX * unitsPerPoint, y }, unitsPerPoint };
}

describe.each(['continent', 'region'] as const)('from the opening frame of its %s', (scope) => {
  test('one tap answers each of the 197 countries', () => {
    const unanswerable = countries.filter((country) => {
      const camera = getFrameCamera(country[scope], VIEWPORT);
      // Russia's anchor is in Siberia, beyond the frame of Europe.
      return ![getMainAnchor(country.id), country.capitalPoint]
        .map((point) => toScreenPoint(point, camera, VIEWPORT))
        .map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }))
        .filter((point) => containsPoint(TAPPABLE_BOUNDS, point))
        .filter((point) => !containsPoint(BUTTON_BOUNDS, point))
        .map((point) => toWorldPoint(point, camera, VIEWPORT))
        .map((point) => resolveTap({ point, unitsPerPoint: camera.unitsPerPoint }, country.id))
        .some((outcome) => outcome.type === 'answer' && outcome.countryId === country.id);
    });

    expect(countries).toHaveLength(197);
    expect(unanswerable.map(({ id }) => id)).toEqual([]);
  });
});

test("a tap inside the target is correct even on an enclave's marker", () => {
  expect(resolveTap(createTap('VAT', 2), 'ITA')).toEqual(createAnswer('ITA'));
});

test('a tiny target accepts a tap 24 points from its anchor, but not 25', () => {
  expect(resolveTap(createTap('MUS', 23.99), 'MUS')).toEqual(createAnswer('MUS'));
  expect(resolveTap(createTap('MUS', 25), 'MUS')).toEqual({ type: 'sea' });
});

test('a tiny target accepts a nearby tap inside a larger country', () => {
  expect(resolveTap(createTap('AND', -15), 'AND')).toEqual(createAnswer('AND'));
});

test('a target that is not tiny has no tolerance', () => {
  expect(resolveTap(createTap('PRT', 15), 'PRT')).toEqual(createAnswer('ESP'));
});

test("the sea between Cabo Verde's islands is Cabo Verde", () => {
  const point = getCenter(getTerritory('CPV').mainBounds);

  expect(findCountryAtPoint(point)).toBeNull();
  expect(resolveTap({ point, unitsPerPoint: CONTINENT_ZOOM }, 'CPV')).toEqual(createAnswer('CPV'));
});

test("each of Kiribati's three island groups accepts a nearby tap", () => {
  const outcomes = getTerritory('KIR').anchors.map(({ x, y }) =>
    resolveTap({ point: { x: x + 60, y }, unitsPerPoint: CONTINENT_ZOOM }, 'KIR'),
  );

  expect(outcomes).toEqual(Array(3).fill(createAnswer('KIR')));
});

test.each([
  ['LCA', 'VCT'],
  ['VAT', 'SMR'],
  ['XKX', 'MNE'],
])('with target %s, a tap on nearby %s zooms in there', (targetId, tappedId) => {
  const tap = createTap(tappedId);

  expect(resolveTap(tap, targetId)).toEqual({
    type: 'ambiguous',
    camera: { ...tap.point, unitsPerPoint: CONTINENT_ZOOM / 5 },
  });
});

test('the target is still in view after an ambiguous tap', () => {
  const offset = fc.integer({ min: -24, max: 24 });

  fc.assert(
    fc.property(fc.constantFrom(...tinyCountryAnchors), offset, offset, (anchor, dx, dy) => {
      const point = { x: anchor.x + dx * CONTINENT_ZOOM, y: anchor.y + dy * CONTINENT_ZOOM };
      const outcome = resolveTap({ point, unitsPerPoint: CONTINENT_ZOOM }, anchor.countryId);
      fc.pre(outcome.type === 'ambiguous');

      const screenPoint = toScreenPoint(anchor, clampCamera(outcome.camera, VIEWPORT), VIEWPORT);

      expect(containsPoint(TAPPABLE_BOUNDS, screenPoint)).toBe(true);
    }),
  );
});

test('no tap is ambiguous at the closest zoom', () => {
  const outcomeTypes = tinyCountryAnchors.flatMap((target) =>
    tinyCountryAnchors.map((other) => {
      const point = { x: 0.49 * target.x + 0.51 * other.x, y: 0.49 * target.y + 0.51 * other.y };
      return resolveTap({ point, unitsPerPoint: MIN_UNITS_PER_POINT }, target.countryId).type;
    }),
  );

  expect(outcomeTypes).not.toContain('ambiguous');
});

test('a tap inside another country answers with that country', () => {
  expect(resolveTap(createTap('BOL'), 'PRY')).toEqual(createAnswer('BOL'));
});

test('a tap on a marker answers with its country, not with the land under it', () => {
  expect(resolveTap(createTap('SMR', -3), 'FRA')).toEqual(createAnswer('SMR'));
});

test('a tap on Greenland is no answer', () => {
  const tap = { point: { x: 7815, y: 711 }, unitsPerPoint: CONTINENT_ZOOM };

  expect(resolveTap(tap, 'DNK')).toEqual({ type: 'otherLand' });
});

test('findTappedCountry selects a tiny country from the sea beside it', () => {
  expect(findTappedCountry(createTap('MUS', 20))).toBe('MUS');
});

test('findTappedCountry prefers the tapped land to a tiny country beside it', () => {
  expect(findTappedCountry(createTap('AND', -20))).toBe('ESP');
});
