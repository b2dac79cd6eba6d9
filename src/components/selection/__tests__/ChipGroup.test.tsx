import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ChipGroup } from '../ChipGroup';

const OPTIONS = ['Africa', 'Oceania'].map((name) => ({ value: name, label: name }));

test('a horizontal group scrolls to its selected chip', () => {
  render(
    <ChipGroup
      horizontal
      label="Continent"
      options={OPTIONS}
      value="Oceania"
      onChange={jest.fn()}
    />,
  );
  fireEvent(screen.getByLabelText('Africa'), 'layout', { nativeEvent: { layout: { x: 0 } } });
  fireEvent(screen.getByLabelText('Oceania'), 'layout', { nativeEvent: { layout: { x: 432 } } });

  expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toEqual([
    [{ x: 400, animated: false }],
  ]);
});
