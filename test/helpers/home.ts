import { screen } from '@testing-library/react-native';

/** Counts the Pro badges on Home, and fails on any other screen. */
export function countLockedModes() {
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeVisible();
  return screen.queryAllByText('Pro').length;
}
