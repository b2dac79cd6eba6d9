import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';

import { useFocusedStoreState } from '../useFocusedStoreState';
import { StoresProvider, useStores } from '../useStores';

const Stack = createNativeStackNavigator();

function renderThemeSubscriber() {
  const navigation = createNavigationContainerRef();
  const { result } = renderHook(
    () => ({
      stores: useStores(),
      theme: useFocusedStoreState('settings', (state) => state.settings.theme),
    }),
    {
      wrapper: ({ children }) => (
        <StoresProvider services={createFakeServices()}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator>
              <Stack.Screen name="Subscriber">{() => children}</Stack.Screen>
              <Stack.Screen name="Cover">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </StoresProvider>
      ),
    },
  );
  const { updateSettings } = result.current.stores.settings.getState();
  return { navigation, updateSettings, getRenderedTheme: () => result.current.theme };
}

test('a focused screen renders a store change', async () => {
  const { updateSettings, getRenderedTheme } = renderThemeSubscriber();

  await act(async () => updateSettings({ theme: 'dark' }));

  expect(getRenderedTheme()).toBe('dark');
});

test('a covered screen does not render a store change', async () => {
  const { navigation, updateSettings, getRenderedTheme } = renderThemeSubscriber();
  await act(async () => navigation.navigate('Cover'));

  await act(async () => updateSettings({ theme: 'dark' }));

  expect(getRenderedTheme()).toBe('system');
});

test('a covered screen renders the change when it regains focus', async () => {
  const { navigation, updateSettings, getRenderedTheme } = renderThemeSubscriber();
  await act(async () => navigation.navigate('Cover'));
  await act(async () => updateSettings({ theme: 'dark' }));

  await act(async () => navigation.goBack());

  expect(getRenderedTheme()).toBe('dark');
});
