import { screen } from '@testing-library/react-native';

import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import { palettes } from '@/src/theme/palettes';
import { createItem, NOW } from '@/test/helpers/builders';
import { openTab, pressButton } from '@/test/helpers/interactions';
import { getDrawnFill, layOutMap } from '@/test/helpers/mapGestures';
import { createMasteredItems } from '@/test/helpers/progressBuilders';
import { openProgress } from '@/test/helpers/progressScreen';
import { renderApp } from '@/test/helpers/renderApp';

const masteredBrazil = createMasteredItems(['BRA'], CAPITAL_SKILLS);

describe('before the first answer', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Progress');
  });

  test('shows no accuracy instead of 0%', () => {
    expect(screen.getByLabelText('Accuracy: –')).toBeVisible();
  });

  test('"Start learning" starts the coaching session', async () => {
    await pressButton('Start learning');

    expect(screen.getByLabelText('Question 1 of 20')).toBeVisible();
  });
});

test('"Start learning" opens Capitals once the free coaching session is used up', async () => {
  const coachingUsage = { date: '2027-01-08', coachingUsedToday: 1, remainingCount: 0 };
  await renderApp({ progress: { coachingUsage } });
  await openTab('Progress');

  await pressButton('Start learning');

  expect(screen.getByRole('heading', { name: 'Capitals' })).toBeVisible();
});

describe('accuracy', () => {
  const totals = { capital: { score: 27, total: 30 }, daily: { score: 5, total: 10 } };

  test('overall accuracy weighs each mode by its answers', async () => {
    await openProgress({ progress: { totals } });

    expect(screen.getByLabelText('Accuracy: 80%')).toBeVisible();
  });

  test('each played mode has its own accuracy', async () => {
    await openProgress({ progress: { totals } });

    expect(screen.getByLabelText('Capitals: 90%, 27 of 30 right')).toBeVisible();
    expect(screen.getByLabelText('Daily quiz: 50%, 5 of 10 right')).toBeVisible();
  });

  test('an unplayed mode has no accuracy', async () => {
    await openProgress({ progress: { totals } });

    expect(screen.getByLabelText('Flags: not played yet')).toBeVisible();
  });
});

describe('streaks', () => {
  const streak = { currentStreak: 4, bestStreak: 9, lastActiveDate: '2027-01-07' };

  test('shows the current and the best streak', async () => {
    await openProgress({ progress: { streak } });

    expect(screen.getByLabelText('Day streak: 4')).toBeVisible();
    expect(screen.getByLabelText('Best streak: 9')).toBeVisible();
  });

  test('shows a streak last extended before yesterday as 0', async () => {
    await openProgress({ progress: { streak: { ...streak, lastActiveDate: '2027-01-06' } } });

    expect(screen.getByLabelText('Day streak: 0')).toBeVisible();
  });
});

describe('achievements', () => {
  test('a locked achievement shows its progress', async () => {
    await openProgress({ progress: { items: masteredBrazil } });

    expect(screen.getByLabelText('Continent mastered: locked, 1 of 12')).toBeVisible();
  });

  test('an achievement stays unlocked when its condition no longer holds', async () => {
    const achievements = [{ id: 'continentMastered', unlockedAt: NOW.toISOString() }];
    await openProgress({ progress: { achievements } });

    expect(screen.getByLabelText('Continent mastered: unlocked')).toBeVisible();
  });
});

describe('mastery', () => {
  const items = [...masteredBrazil, createItem('ARG')];

  test('the map card counts mastered countries only', async () => {
    await openProgress({ progress: { items } });

    expect(screen.getByText('1 of 197 mastered')).toBeVisible();
  });

  test('the map shades each country by its level', async () => {
    await openProgress({ progress: { items } });
    await layOutMap();

    const { masteryMastered, masteryStarted, mapLand } = palettes.light;
    expect(['BRA', 'ARG', 'AUS'].map(getDrawnFill)).toEqual([
      masteryMastered,
      masteryStarted,
      mapLand,
    ]);
  });

  test('with Pro, a country with only its capital mastered is shaded as learning', async () => {
    await openProgress({ progress: { items }, isPro: true });
    await layOutMap();

    expect(getDrawnFill('BRA')).toBe(palettes.light.masteryLearning);
  });

  test('a continent counts its countries at each level', async () => {
    await openProgress({ progress: { items } });

    expect(
      screen.getByLabelText('South America: 1 of 12 mastered, 0 learning, 1 started'),
    ).toBeVisible();
  });

  test('a continent opens the mastery map on that continent', async () => {
    await openProgress({ progress: { items } });

    await pressButton(/^South America/);

    expect(screen.getByRole('radio', { name: 'South America' })).toBeChecked();
  });
});
