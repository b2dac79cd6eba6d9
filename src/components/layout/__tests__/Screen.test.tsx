import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from '../Screen';

test('content is padded by the safe area insets', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 5, bottom: 34, left: 6 }}>
      <Screen>{null}</Screen>
    </SafeAreaInsetsContext>,
  );

  expect(screen.root).toHaveStyle({ paddingTop: 47, paddingRight: 5, paddingLeft: 6 });
});
