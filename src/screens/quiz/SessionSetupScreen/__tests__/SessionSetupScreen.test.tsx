import { screen } from '@testing-library/react-native';

import { createItem } from '@/test/helpers/builders';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import { readQuestion } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

beforeEach(async () => {
  await renderApp({ progress: { items: [createItem('TUV', { lapses: 2 })] } });
  await pressButton(/Capitals/);
});

test('shows the smaller question count of a small region', async () => {
  await pressByRole('radio', 'Oceania');
  await pressByRole('radio', 'Melanesia');
  expect(screen.getByRole('button', { name: 'Start 4 questions' })).toBeOnTheScreen();
});

test('starts a session on the weak spots', async () => {
  await pressByRole('radio', /Weak spots/);
  await pressButton('Start 1 question');
  expect(readQuestion().country.id).toBe('TUV');
});

test('deselects Weak spots for a direction that has none', async () => {
  await pressByRole('radio', /Weak spots/);
  await pressByRole('radio', 'Country');
  expect(screen.getByRole('radio', { name: 'World' })).toBeChecked();
});

test('asks for the country in the reverse direction', async () => {
  await pressByRole('radio', 'Country');
  await pressButton('Start 10 questions');
  expect(screen.getByText("Which country's capital is")).toBeOnTheScreen();
});
