import { screen } from '@testing-library/react-native';

import { returnToForeground } from '@/test/helpers/device';
import { pressButton } from '@/test/helpers/interactions';
import { openProgress } from '@/test/helpers/progressScreen';

const progress = { activity: { '2026-12-31': 1, '2027-01-05': 24, '2027-01-07': 6 } };

test('opens on the current month with its totals', async () => {
  await openProgress({ progress });

  expect(screen.getByText('January 2027')).toBeVisible();
  expect(screen.getByText('30 answers on 2 days')).toBeVisible();
});

test('a screen reader gets only the days with answers', async () => {
  await openProgress({ progress });

  const labels = screen.getAllByLabelText(/^January \d+:/).map((day) => day.props['aria-label']);

  expect(labels).toEqual(['January 5: 24 answers', 'January 7: 6 answers']);
});

test('"Previous month" shows the month before', async () => {
  await openProgress({ progress });

  await pressButton('Previous month');

  expect(screen.getByText('December 2026')).toBeVisible();
  expect(screen.getByText('1 answer on 1 day')).toBeVisible();
});

test('does not go back past the earliest activity', async () => {
  await openProgress({ progress });

  await pressButton('Previous month');

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('does not go past the current month', async () => {
  await openProgress({ progress });

  await pressButton('Previous month');
  await pressButton('Next month');

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('moves to a new month on return to the foreground', async () => {
  const { services } = await openProgress({ progress });

  services.clock.setNow(new Date(2027, 1, 1, 8));
  await returnToForeground();

  expect(screen.getByText('February 2027')).toBeVisible();
  expect(screen.getByText('No answers')).toBeVisible();
});
