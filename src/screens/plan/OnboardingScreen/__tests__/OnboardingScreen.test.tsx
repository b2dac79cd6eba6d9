import { screen } from '@testing-library/react-native';

import { planRecord } from '@/src/storage/records';
import { goBack, pickDateTime } from '@/test/helpers/device';
import { enterText, pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  app = await renderApp({ plan: null });
});

async function goToReminderStep() {
  await pressButton('Next');
  await pressButton('Next');
}

async function finishOnboarding(buttonName = 'Not now') {
  await goToReminderStep();
  await pressButton(buttonName);
  return app.readRecord(planRecord);
}

async function openCountryPicker() {
  await pressByRole('radio', 'My next trip');
  await pressButton('Countries');
}

async function pickCountry(query: string, name = query) {
  await enterText('Country or capital', query);
  await pressByRole('checkbox', name);
}

describe('goal and pace', () => {
  test('the default plan covers all 197 countries at 10 minutes a day', async () => {
    const plan = await finishOnboarding();

    expect(plan).toMatchObject({ goal: 'all', dailyMinutes: 10 });
    expect(plan?.targetCountryIds).toHaveLength(197);
  });

  test('a relaunch after onboarding opens the tabs', async () => {
    await finishOnboarding();
    await app.relaunchApp();

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
  });

  test.each(['One continent', 'My next trip'])(
    '"%s" disables Next until its countries are chosen',
    async (goal) => {
      await pressByRole('radio', goal);

      expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    },
  );

  test('a continent plan targets that continent', async () => {
    await pressByRole('radio', 'One continent');
    await pressByRole('radio', 'South America');

    expect((await finishOnboarding())?.targetCountryIds.join(' ')).toBe(
      'ARG BOL BRA CHL COL ECU GUY PER PRY SUR URY VEN',
    );
  });

  test('the chosen daily minutes are saved', async () => {
    await pressButton('Next');
    await pressByRole('radio', '5 minutes');
    await pressButton('Next');
    await pressButton('Not now');

    expect(await app.readRecord(planRecord)).toMatchObject({ dailyMinutes: 5 });
  });

  test('going back shows the previous step with its selection', async () => {
    await pressByRole('radio', 'One continent');
    await pressByRole('radio', 'Asia');
    await pressButton('Next');
    await goBack();

    expect(screen.getByRole('radio', { name: 'Asia' })).toBeChecked();
  });
});

describe('trip', () => {
  beforeEach(openCountryPicker);

  test('the plan targets the countries found by search', async () => {
    await pickCountry('tokyo', 'Japan');
    await pickCountry('UK', 'United Kingdom');
    await pressButton('Done (2 countries)');

    expect(await finishOnboarding()).toMatchObject({
      goal: 'trip',
      targetCountryIds: ['GBR', 'JPN'],
    });
  });

  test('pressing the chip of a selected country removes it', async () => {
    await pickCountry('Japan');
    await pickCountry('Peru');
    await pressButton('Remove Japan');
    await pressButton('Done (1 country)');

    expect(await finishOnboarding()).toMatchObject({ targetCountryIds: ['PER'] });
  });

  test('a search without matches shows the empty state', async () => {
    await enterText('Country or capital', 'zzzzzz');

    expect(screen.getByText('No country found')).toBeVisible();
  });

  test('the departure is saved as a local date', async () => {
    await pickCountry('Japan');
    await pressButton('Done (1 country)');
    await pressButton('Departure date');
    await pickDateTime(new Date(2027, 2, 14, 23, 30));

    expect(await finishOnboarding()).toMatchObject({ departureDate: '2027-03-14' });
  });
});

describe('reminder', () => {
  test('reminders are scheduled at the chosen time', async () => {
    await goToReminderStep();
    await pressButton('Reminder time');
    await pickDateTime(new Date(2027, 0, 8, 7, 5));
    await pressButton('Remind me');

    expect(app.services.reminders.scheduled[0].triggerAt).toEqual(new Date(2027, 0, 9, 7, 5));
  });

  test('skipping the reminder requests no permission', async () => {
    await finishOnboarding();

    expect(app.services.reminders.permissionRequestCount).toBe(0);
  });

  test('denied permission saves the plan without a reminder', async () => {
    app.services.reminders.isPermissionGranted = false;

    expect(await finishOnboarding('Remind me')).toMatchObject({ reminderTime: null });
  });

  test('denied permission is reported', async () => {
    app.services.reminders.isPermissionGranted = false;

    await finishOnboarding('Remind me');

    expect(screen.getByText(/Reminders are off/)).toBeOnTheScreen();
  });

  test('a permission request that rejects does not block onboarding', async () => {
    app.services.reminders.requestPermission = () => Promise.reject(new Error('unavailable'));

    expect(await finishOnboarding('Remind me')).toMatchObject({ reminderTime: null });
  });
});
