import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { FACTS_CHECKED_DATE } from '@/src/data/sources';
import { openTab, pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

test.each([
  ['the date of the facts', format(parseISO(FACTS_CHECKED_DATE), 'MMMM d, yyyy')],
  ['the credit that GeoNames requires', 'CC BY 4.0 · geonames.org'],
  ['that the stories are model-written', 'written by an AI model'],
])('About the data states %s', async (_title, expectedText) => {
  await renderApp();
  await openTab('Atlas');

  await pressButton('About the data');

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});
