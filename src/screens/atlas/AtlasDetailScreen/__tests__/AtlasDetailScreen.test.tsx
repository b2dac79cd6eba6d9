import { act, fireEvent, screen } from '@testing-library/react-native';

import { getDueItems } from '@/src/features/review/reviewQueue';
import { progressRecord } from '@/src/storage/records';
import { SKILLS } from '@/src/types/review';
import { openAtlasEntry } from '@/test/helpers/atlas';
import { createItem, NOW } from '@/test/helpers/builders';
import { pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

describe('an atlas entry', () => {
  test.each([
    ['its capital', 'Bolivia', /government sits in La Paz/],
    ['its continent', 'Türkiye', /counted in both Europe and Asia/],
    ['its flag', 'Afghanistan', /tricolor used until 2021/],
    ['having no neighbors', 'Tuvalu', /No land borders/],
  ])('shows a note about %s', async (_title, countryName, expectedNote) => {
    await renderApp({ isPro: true });

    await openAtlasEntry(countryName);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test('shows the state and next review of each skill', async () => {
    const items = [
      createItem('PER', { skill: 'countryToCapital', intervalDays: 8, daysAgo: 2 }),
      createItem('PER', { skill: 'capitalToCountry', intervalDays: 1, daysAgo: 0 }),
      createItem('PER', { skill: 'flag', intervalDays: 3, daysAgo: 5 }),
    ];
    await renderApp({ isPro: true, progress: { items } });

    await openAtlasEntry('Peru');

    expect(
      screen.getByLabelText('Country to capital: Mastered. Next review in 6 days'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Capital to country: Learning. Next review tomorrow'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Flag: Learning. Due today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Map: New. Not asked yet')).toBeOnTheScreen();
  });

  test('marks a skill that needs Pro', async () => {
    await renderApp();

    await openAtlasEntry('Peru');

    expect(screen.getByLabelText('Map: needs Pro')).toBeOnTheScreen();
  });
});

describe('a neighbor link', () => {
  test("opens the neighbor's entry", async () => {
    await renderApp();
    await openAtlasEntry('Peru');

    await pressButton('Brazil');

    expect(screen.getByRole('heading', { name: 'Brazil' })).toBeOnTheScreen();
  });

  test('leads back to the first entry', async () => {
    await renderApp();
    await openAtlasEntry('Peru');
    await pressButton('Brazil');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Peru' })).toBeOnTheScreen();
  });

  test('opens one screen on a double tap', async () => {
    await renderApp();
    await openAtlasEntry('Peru');
    const link = screen.getByRole('button', { name: 'Brazil' });

    await act(async () => {
      fireEvent.press(link);
      fireEvent.press(link);
    });
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Peru' })).toBeOnTheScreen();
  });

  test('opens the Paywall when the neighbor is locked', async () => {
    await renderApp();
    await openAtlasEntry('Peru');

    await pressButton('Chile, needs Pro');

    expect(screen.getByRole('heading', { name: 'Terrapin Pro' })).toBeOnTheScreen();
  });
});

describe('"Practice this country"', () => {
  test.each([
    { isPro: false, expectedSkills: ['countryToCapital', 'capitalToCountry'] },
    { isPro: true, expectedSkills: SKILLS },
  ])(
    'makes the unlocked skills due outside the plan when isPro is $isPro',
    async ({ isPro, expectedSkills }) => {
      const { readRecord } = await renderApp({
        isPro,
        plan: { goal: 'trip', targetCountryIds: ['FRA'] },
      });
      await openAtlasEntry('Peru');

      await pressButton('Practice this country');

      const { items } = await readRecord(progressRecord);
      expect(getDueItems(items, SKILLS, NOW)).toMatchObject(
        expectedSkills.map((skill) => ({ countryId: 'PER', skill })),
      );
    },
  );

  test('confirms the request', async () => {
    await renderApp();
    await openAtlasEntry('United States');

    await pressButton('Practice this country');

    expect(
      screen.getByText('Your next coaching session will ask about the United States.'),
    ).toBeOnTheScreen();
  });

  test('still shows the request after a relaunch', async () => {
    const { relaunchApp } = await renderApp();
    await openAtlasEntry('Peru');
    await pressButton('Practice this country');

    await relaunchApp();
    await openAtlasEntry('Peru');

    expect(screen.getByRole('button', { name: 'Added to your reviews' })).toBeOnTheScreen();
  });
});
