import { screen } from '@testing-library/react-native';

import { openAtlasEntry } from '@/test/helpers/atlas';
import { TABLET_WINDOW } from '@/test/helpers/device';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

test('Home opens the mastery map', async () => {
  await renderApp({ window: TABLET_WINDOW });

  await pressButton(/Open the mastery map/);

  expect(screen.getByRole('heading', { name: 'Mastery map' })).toBeOnTheScreen();
});

test('Session setup shows the selected scope on a map', async () => {
  await renderApp({ window: TABLET_WINDOW });
  await pressButton(/Capitals/);

  await pressByRole('radio', 'Both');
  await pressByRole('radio', 'Oceania');

  expect(screen.getByLabelText('World map with 14 countries selected')).toBeOnTheScreen();
});

test('an upright tablet shows the atlas entry beside the list', async () => {
  await renderApp({ window: { width: 820, height: 1180 } });

  await openAtlasEntry('Australia');

  expect(screen.getByRole('button', { name: 'Australia, capital Canberra' })).toBeSelected();
});
