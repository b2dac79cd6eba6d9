import { screen } from '@testing-library/react-native';

import { createItem } from '@/test/helpers/builders';
import { openTab, pressButton } from '@/test/helpers/interactions';
import { openProgress } from '@/test/helpers/progressScreen';
import { finishSession, readQuestion } from '@/test/helpers/quiz';

const missedOnce = { lapses: 1, recentResults: [false, true] };
const missedThreeTimes = { lapses: 3, recentResults: [false, false, false] };

test('lists a country once, with its weakest skill', async () => {
  const items = [
    createItem('PER', missedOnce),
    createItem('PER', { skill: 'capitalToCountry', ...missedThreeTimes }),
  ];
  await openProgress({ progress: { items } });

  expect(screen.getByRole('button', { name: /Peru/ })).toHaveTextContent(
    /Capital to country · missed 3 times/,
  );
});

test('offers no drill when the only weak item has a locked skill', async () => {
  await openProgress({
    progress: { items: [createItem('PER', { skill: 'flag', ...missedOnce })] },
  });

  expect(screen.queryByRole('button', { name: 'Practice these' })).toBeNull();
});

test('a row opens its atlas entry', async () => {
  await openProgress({ progress: { items: [createItem('PER', missedOnce)] } });

  await pressButton(/Peru/);

  expect(screen.getByRole('heading', { name: 'Peru' })).toBeVisible();
});

test('"Practice these" asks about each listed country once', async () => {
  const items = [
    createItem('PER', missedThreeTimes),
    createItem('PER', { skill: 'capitalToCountry', ...missedOnce }),
    createItem('CHL'),
  ];
  await openProgress({ progress: { items } });

  await pressButton('Practice these');

  expect(screen.getByLabelText('Question 1 of 1')).toBeVisible();
  expect(readQuestion().answerText).toBe('Lima');
});

test('an item that a drill has strengthened leaves the list', async () => {
  await openProgress({ progress: { items: [createItem('PER', missedOnce)] } });
  await pressButton('Practice these');

  await finishSession();
  await pressButton('Home');
  await openTab('Progress');

  expect(screen.getByText(/^Nothing is tripping you up/)).toBeVisible();
});
