import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';

test('text that shrinks to fit has no fixed lineHeight', () => {
  render(<AppText adjustsFontSizeToFit>85%</AppText>);

  expect(StyleSheet.flatten(screen.getByText('85%').props.style).lineHeight).toBeUndefined();
});
