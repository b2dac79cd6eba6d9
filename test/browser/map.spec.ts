import { expect, test, type Page } from '@playwright/test';

import { getMainAnchor } from '@/src/features/map/anchors';
import type { Point } from '@/src/types/country';

import { completeOnboarding, getButton, readQuestion, tapButton } from './interactions';

const MOVE_COUNT = 10;

/** Keeps a drag too slow for momentum, which could carry the target out of view. */
const MOVE_INTERVAL_MS = 50;

/** Moves each touch from its first point to its second, then ends them all. */
async function moveTouches(page: Page, touches: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    touches.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', getTouchPoints(0));
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    await dispatchTouch('touchMove', getTouchPoints(index / MOVE_COUNT));
    await page.waitForTimeout(MOVE_INTERVAL_MS);
  }
  await dispatchTouch('touchEnd', []);
}

/** Performs a gesture and waits until the map has come to rest and is redrawn. */
async function moveMap(page: Page, touches: [Point, Point][]) {
  const land = page.getByTestId('map-land');
  const viewBox = await land.getAttribute('viewBox');
  await moveTouches(page, touches);
  await expect(land).not.toHaveAttribute('viewBox', viewBox);
}

/** Asks the browser where, and at what scale, it draws the anchor of `countryId`. */
function locateCountry(page: Page, countryId: string) {
  return page.getByTestId('map-land').evaluate((svg: SVGSVGElement, anchor) => {
    const matrix = svg.getScreenCTM();
    const { x, y } = new DOMPoint(anchor.x, anchor.y).matrixTransform(matrix);
    return { x, y, scale: matrix.a };
  }, getMainAnchor(countryId));
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await completeOnboarding(page);
  await tapButton(page, /^Map/);
  await tapButton(page, 'Subscribe');
  await page.getByRole('radio', { name: 'South America' }).tap();
  await tapButton(page, 'Start 10 questions');
  await page.getByTestId('map-land').waitFor();
  // Waits until the screen accepts touches. Retries on a map button would scroll the clipped map.
  await getButton(page, "I don't know").tap({ trial: true });
});

test('a tap on the target after a pan and a pinch is correct', async ({ page }) => {
  const targetId = (await readQuestion(page)).country.id;
  const opening = await locateCountry(page, targetId);

  // In a browser a pinch drifts upward, which would carry a northern target out of view.
  const centerY = page.viewportSize().height / 2;
  await moveMap(page, [[opening, { x: opening.x + 40, y: centerY }]]);
  const { x, y } = await locateCountry(page, targetId);
  expect(x).toBeGreaterThan(opening.x + 20);

  await moveMap(page, [
    [
      { x, y: y - 20 },
      { x, y: y - 80 },
    ],
    [
      { x, y: y + 20 },
      { x, y: y + 80 },
    ],
  ]);
  const zoomed = await locateCountry(page, targetId);
  expect(zoomed.scale).toBeGreaterThan(opening.scale * 1.5);

  await page.touchscreen.tap(zoomed.x, zoomed.y);
  await expect(page.getByText('Nice!')).toBeVisible();
});

test('releasing a drag on a country records no answer', async ({ page }) => {
  const brazil = await locateCountry(page, 'BRA');

  await moveMap(page, [[brazil, { x: brazil.x - 30, y: brazil.y }]]);

  await expect(getButton(page, "I don't know")).toBeVisible();
  await expect(page.getByTestId('map-label')).toHaveCount(0);
});

test('a two-finger touch on a country records no answer', async ({ page }) => {
  const left = await locateCountry(page, 'BRA');
  const right = { x: left.x + 16, y: left.y };

  await moveTouches(page, [
    [left, left],
    [right, right],
  ]);
  // The hint for this later tap appears only while the question is unanswered.
  await page.touchscreen.tap(left.x + 70, left.y + 220);

  await expect(page.getByText("That's the sea. Tap a country.")).toBeVisible();
});
