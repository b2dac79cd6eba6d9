import { render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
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

test('the footer does not grow beyond its content', () => {
  render(
    <Screen scroll={false} footer={<Text>Footer</Text>}>
      {null}
    </Screen>,
  );

  expect(screen.UNSAFE_getByType(ScrollView).props.style).toMatchObject({ flexGrow: 0 });
});
