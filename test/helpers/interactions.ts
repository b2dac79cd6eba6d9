import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the element, presses it, and waits for the resulting updates. */
export async function pressByRole(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export function openTab(name: string) {
  return pressByRole('tab', name);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
