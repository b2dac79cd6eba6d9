import { screen, waitFor } from '@testing-library/react-native';

import { createFakeScreenReader } from '@/dev/fakes/createFakeScreenReader';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createItem } from '@/test/helpers/builders';
import { PHONE_WINDOW, TABLET_WINDOW } from '@/test/helpers/device';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import { tapCountry, tapMap } from '@/test/helpers/mapGestures';
import { createMasteredItems } from '@/test/helpers/progressBuilders';
import { openProgress } from '@/test/helpers/progressScreen';

const items = [
  ...createMasteredItems(['BRA'], ['countryToCapital']),
  createItem('BRA', { skill: 'capitalToCountry' }),
];

async function openMasteryMap(options: Parameters<typeof openProgress>[0] = {}) {
  await openProgress({ progress: { items }, ...options });
  await pressButton(/Open the mastery map/);
}

async function selectBrazil() {
  await tapCountry('BRA');
  await screen.findByRole('heading', { name: 'Brazil' });
}

describe('map', () => {
  test.each([
    ['phone', PHONE_WINDOW],
    ['tablet', TABLET_WINDOW],
  ])(
    "a tapped country shows each skill's state and next review on a %s",
    async (_title, window) => {
      await openMasteryMap({ window });

      await selectBrazil();

      expect(
        screen.getByLabelText('Country to capital: Mastered. Next review in 8 days'),
      ).toBeVisible();
      expect(screen.getByLabelText('Capital to country: Learning. Due today')).toBeVisible();
    },
  );

  test('a tap on another country replaces the details', async () => {
    await openMasteryMap();
    await selectBrazil();

    await tapCountry('BOL');

    expect(await screen.findByRole('heading', { name: 'Bolivia' })).toBeVisible();
  });

  test('the close button removes the details', async () => {
    await openMasteryMap();
    await selectBrazil();

    await pressButton('Close the details');

    expect(screen.queryByRole('heading', { name: 'Brazil' })).toBeNull();
  });

  test('a tap on the sea removes the details', async () => {
    await openMasteryMap();
    await selectBrazil();
    const atlanticPoint = { x: 270, y: 280 };

    await tapMap(atlanticPoint);

    await waitFor(() => expect(screen.queryByLabelText('Close the details')).toBeNull());
  });

  test('the details link to the atlas entry', async () => {
    await openMasteryMap();
    await selectBrazil();

    await pressButton('Brazil in the atlas');

    expect(screen.getByRole('button', { name: 'Practice this country' })).toBeVisible();
  });

  test('the link to a locked atlas entry opens the Paywall', async () => {
    await openMasteryMap();
    await tapCountry('KAZ');

    await pressButton(/^Kazakhstan in the atlas/);

    expect(await screen.findByRole('heading', { name: 'Terrapin Pro' })).toBeVisible();
  });

  test('the header counts the countries of the selected area', async () => {
    await openMasteryMap();

    await pressByRole('radio', 'Oceania');

    expect(screen.getByText('0 of 14 mastered')).toBeVisible();
  });
});

describe('list', () => {
  test('opens in place of the map when a screen reader is on', async () => {
    const services = { ...createFakeServices(), screenReader: createFakeScreenReader(true) };

    await openMasteryMap({ services });

    expect(screen.getByRole('button', { name: 'Afghanistan: New' })).toBeVisible();
  });

  test('keeps the area that was selected on the map', async () => {
    await openMasteryMap();
    await pressByRole('radio', 'South America');

    await pressButton('Show as a list');

    expect(screen.getAllByRole('button', { name: /: New$/ })[0]).toHaveAccessibleName(
      'Argentina: New',
    );
  });

  test("a pressed country shows a skill's state and next review", async () => {
    await openMasteryMap();
    await pressButton('Show as a list');
    await pressByRole('radio', 'South America');

    await pressButton('Brazil: Learning');

    expect(screen.getByLabelText('Capital to country: Learning. Due today')).toBeVisible();
  });
});
