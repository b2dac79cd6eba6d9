import { screen } from '@testing-library/react-native';

import { palettes } from '@/src/theme/palettes';
import { TABLET_WINDOW } from '@/test/helpers/device';
import { openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

function getTitle() {
  return screen.getByRole('heading', { name: 'Settings' });
}

test.each([
  ['phone', undefined],
  ['tablet', TABLET_WINDOW],
])('lists every section on a %s', async (_title, window) => {
  await openSettings({ window });

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Settings',
    'Study plan',
    'Reminder',
    'Subscription',
    'Account',
    'Appearance',
    'Your data',
    'Diagnostics',
    'About',
  ]);
});

describe('appearance', () => {
  test('choosing Dark applies the dark palette', async () => {
    await openSettings();

    await pressByRole('radio', 'Dark');

    expect(getTitle()).toHaveStyle({ color: palettes.dark.textHeading });
  });

  test.each([
    ['Dark', 'dark'],
    ['Auto', 'unspecified'],
  ])('choosing %s sets the native color scheme to %s', async (label, expectedScheme) => {
    const { services } = await openSettings({ settings: { theme: 'light' } });

    await pressByRole('radio', label);

    expect(services.appearance.colorScheme).toBe(expectedScheme);
  });

  test('High contrast applies the high-contrast palette', async () => {
    await openSettings();

    await pressByRole('switch', /High contrast/);

    expect(getTitle()).toHaveStyle({ color: palettes.lightHighContrast.textHeading });
  });

  test.each([
    ['radio', 'Dark', true],
    ['switch', /High contrast/, true],
    ['switch', /Haptics/, false],
  ])('the %s %s keeps its new value after a relaunch', async (role, name, checked) => {
    const { relaunchApp } = await openSettings();
    await pressByRole(role, name);

    await relaunchApp();
    await openTab('Settings');

    expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
  });
});

describe('about', () => {
  test('shows the app version', async () => {
    const { services } = await openSettings();

    expect(screen.getByText(services.appVersion)).toBeOnTheScreen();
  });

  test.each([
    ['About the data', /GeoNames/],
    ['Privacy policy', /never sent to our server/],
    ['Terms of use', /renews automatically/],
    ['Licenses', /The Nunito Project Authors/],
  ])('opens %s', async (title, expectedText) => {
    await openSettings();

    await pressButton(title);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('expands the text of a license', async () => {
    await openSettings();
    await pressButton('Licenses');

    await pressButton(/^MIT/);

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
