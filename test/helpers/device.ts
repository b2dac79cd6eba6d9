import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { type AppStateStatus, DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { pressButton } from './interactions';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

export function setWindow(size: { width: number; height: number; fontScale?: number }) {
  const metrics = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => DeviceEventEmitter.emit('appStateDidChange', { app_state: status }));
}

export async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

/** Has no effect under the iOS preset. */
export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Uses the system button on Android and the header button on iOS. */
export function goBack() {
  return Platform.OS === 'android' ? pressAndroidBack() : pressButton('Back');
}

/** Chooses and confirms `value` in the open date or time picker. */
export async function pickDateTime(value: Date) {
  await fireEventAsync(screen.getByTestId('native-date-time-picker'), 'valueChange', {}, value);
  if (Platform.OS === 'ios') await pressButton('Done');
}
