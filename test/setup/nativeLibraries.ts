import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = jest.requireActual('react');
  return (props: object) => createElement('View', { testID: 'native-date-time-picker', ...props });
});

// The preset's AppState mock never calls its listeners, so mock the native module under it instead.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
}));

// React Native sets this on a phone. Without it, React Navigation runs its layout effects late.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });
