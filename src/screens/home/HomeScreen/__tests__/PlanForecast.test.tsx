import { screen } from '@testing-library/react-native';

import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import { createItem } from '@/test/helpers/builders';
import { returnToForeground } from '@/test/helpers/device';
import { openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import { finishSession } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

// The fake clock starts on 2027-01-08.
const JAPAN_TRIP = { goal: 'trip', targetCountryIds: ['JPN'], dailyMinutes: 5 };
const EUROPE_TRIP = {
  goal: 'trip',
  targetCountryIds: getAreaCountryIds({ type: 'continent', name: 'Europe' }),
  dailyMinutes: 5,
  departureDate: '2027-02-12',
};

function createJapanProgress(intervalDays) {
  return { items: CAPITAL_SKILLS.map((skill) => createItem('JPN', { skill, intervalDays })) };
}

describe('without a departure date', () => {
  test('a distant estimate shows its month and year', async () => {
    await renderApp();

    expect(screen.getByText('On track to finish around June 2027')).toBeVisible();
  });

  test('a near estimate shows its day', async () => {
    await renderApp({ plan: JAPAN_TRIP });

    expect(screen.getByText('On track to finish around January 13')).toBeVisible();
  });

  test("the estimate includes Pro's flag and map skills", async () => {
    await renderApp({ isPro: true });

    expect(await screen.findByText('On track to finish around December 2027')).toBeVisible();
  });

  test('a very low accuracy shows no date', async () => {
    await renderApp({ progress: { reviewScores: { countryToCapital: { score: 0, total: 200 } } } });

    expect(screen.getByText('More than 3 years to finish at this pace')).toBeVisible();
  });

  test('a plan whose last reviews are due can be finished today', async () => {
    await renderApp({ plan: JAPAN_TRIP, progress: createJapanProgress(3) });

    expect(screen.getByText('You could finish your plan today')).toBeVisible();
  });

  test('passing the last reviews shows the plan as mastered', async () => {
    await renderApp({ plan: JAPAN_TRIP, progress: createJapanProgress(3) });

    await pressButton('Start');
    await finishSession();
    await pressButton('Home');

    expect(screen.getByText('Plan mastered. Reviews keep it fresh.')).toBeVisible();
  });
});

describe('with a departure date', () => {
  test.each([
    ['2027-01-20', '12 days to go · 5 min a day should be enough'],
    ['2027-01-09', '1 day to go · too soon to master it all, but every session helps'],
    ['2027-01-08', 'You leave today. Have a great trip!'],
    ['2027-01-07', 'On track to finish around January 13'],
  ])('departureDate %s shows "%s"', async (departureDate, expectedText) => {
    await renderApp({ plan: { ...JAPAN_TRIP, departureDate } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a mastered trip is ready', async () => {
    const plan = { ...JAPAN_TRIP, departureDate: '2027-01-10' };
    await renderApp({ plan, progress: createJapanProgress(8) });

    expect(screen.getByText("2 days to go · you're ready")).toBeVisible();
  });

  test('too few daily minutes show the option that is enough', async () => {
    await renderApp({ plan: EUROPE_TRIP });

    expect(
      screen.getByText('35 days to go · switch to 10 min a day to finish in time'),
    ).toBeVisible();
  });

  test('saving the suggested minutes puts the trip on track', async () => {
    await renderApp({ plan: EUROPE_TRIP });

    await openTab('Settings');
    await pressButton(/Edit study plan/);
    await pressByRole('radio', '10 minutes');
    await pressButton('Save');
    await openTab('Home');

    expect(screen.getByText('35 days to go · 10 min a day should be enough')).toBeVisible();
  });

  test('the countdown advances on the next date', async () => {
    const { services } = await renderApp({ plan: EUROPE_TRIP });

    services.clock.advance({ days: 1 });
    await returnToForeground();

    expect(screen.getByText(/^34 days to go/)).toBeVisible();
  });
});
