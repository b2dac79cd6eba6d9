import { screen } from '@testing-library/react-native';

import { palettes } from '@/src/theme/palettes';
import { SKILLS } from '@/src/types/review';
import { createItem } from '@/test/helpers/builders';
import { openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import {
  getDrawnFill,
  getScreenPoint,
  layOutMap,
  panMap,
  pinchMap,
  tapCountry,
  tapMap,
} from '@/test/helpers/mapGestures';
import { renderApp } from '@/test/helpers/renderApp';

/** The plan is Brazil alone, which is one correct map answer short of mastery. */
function renderBrazilLearner() {
  const items = SKILLS.map((skill) =>
    createItem('BRA', { skill, intervalDays: skill === 'map' ? 3 : 8 }),
  );
  return renderApp({
    isPro: true,
    plan: { goal: 'trip', targetCountryIds: ['BRA'] },
    progress: { items },
  });
}

async function startMapSession() {
  await pressButton(/^Map/);
  await pressByRole('radio', /My plan/);
  await pressButton('Start 1 question');
  await layOutMap();
}

async function readProgressShade(countryId: string) {
  await openTab('Progress');
  await layOutMap();
  return getDrawnFill(countryId);
}

test('acceptance 12: a tap inside Brazil after a pan and a pinch is correct', async () => {
  await renderBrazilLearner();
  await startMapSession();
  const { x, y } = getScreenPoint('BRA');

  // The pan and the pinch each move Brazil 60 points west, to where the map opened on the Pacific.
  await panMap({ x: -60, y: 40 });
  await pinchMap(2, { x, y: y + 40 });
  await tapMap({ x: x - 120, y: y + 40 });

  expect(screen.getByText('Nice!')).toBeOnTheScreen();
});

test("acceptance 12: the Progress map's shade of Brazil changes after mastery", async () => {
  await renderBrazilLearner();
  expect(await readProgressShade('BRA')).toBe(palettes.light.masteryLearning);

  await openTab('Home');
  await startMapSession();
  await tapCountry('BRA');
  await pressButton('Continue');
  await pressButton('Home');

  expect(await readProgressShade('BRA')).toBe(palettes.light.masteryMastered);
});
