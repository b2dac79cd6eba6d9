import { screen } from '@testing-library/react-native';

import { planRecord } from '@/src/storage/records';
import { createPlan } from '@/test/helpers/builders';
import { goBack } from '@/test/helpers/device';
import { openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

const STORED_PLAN = createPlan({
  goal: 'trip',
  targetCountryIds: ['JPN'],
  departureDate: '2027-06-01',
  reminderTime: '08:00',
});

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  app = await renderApp({ plan: STORED_PLAN });
  await openTab('Settings');
  await pressButton(/Edit study plan/);
});

test('the stored departure is shown as its local date', () => {
  expect(screen.getByText('June 1, 2027')).toBeVisible();
});

test('the departure date can be removed', async () => {
  await pressButton('Remove departure date');
  await pressButton('Save');

  expect(await app.readRecord(planRecord)).toMatchObject({ departureDate: null });
});

test('going back without changes returns to Settings at once', async () => {
  await goBack();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

describe('with changed daily minutes', () => {
  beforeEach(() => pressByRole('radio', '15 minutes'));

  test('saving changes no other field', async () => {
    await pressButton('Save');

    expect(await app.readRecord(planRecord)).toEqual({ ...STORED_PLAN, dailyMinutes: 15 });
  });

  test('saving returns to Settings, which shows the change', async () => {
    await pressButton('Save');

    expect(screen.getByText('15 minutes a day')).toBeVisible();
  });

  test('going back and discarding keeps the stored plan', async () => {
    await goBack();
    await pressButton('Discard');

    expect(screen.getByText('10 minutes a day')).toBeVisible();
  });

  test('going back and canceling keeps the change in the form', async () => {
    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByRole('radio', { name: '15 minutes' })).toBeChecked();
  });
});
