import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { getCountry } from '@/src/data/countries';
import { getStory } from '@/src/data/stories';
import { openAtlasEntry } from '@/test/helpers/atlas';
import { renderApp } from '@/test/helpers/renderApp';

test('acceptance 9: an unlocked atlas entry displays in full in airplane mode', async () => {
  const services = createFakeServices();
  services.network.disconnect();
  services.billing.setBehavior('unreachable');
  await renderApp({ services });

  await openAtlasEntry('Japan');

  const { culture, landmarks, food } = getStory('JPN');
  const expectedTexts = [
    'Tokyo',
    'Asia',
    'Eastern Asia',
    'about 120 million',
    '377,915 km²',
    'Japanese',
    'Japanese yen',
    getCountry('JPN').flagDescription,
    culture,
    ...[...landmarks, ...food].flatMap(({ name, blurb }) => [name, blurb]),
  ];
  expect(expectedTexts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
  expect(screen.getByLabelText(/map of Japan.*Tokyo/i)).toBeOnTheScreen();
});
