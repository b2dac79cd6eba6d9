import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from './interactions';

export function searchAtlas(query: string) {
  return enterText('Country or capital', query);
}

export function pressAtlasRow(countryName: string) {
  return pressButton(new RegExp(`^${countryName}, capital `));
}

export async function openAtlasEntry(countryName: string) {
  await openTab('Atlas');
  await searchAtlas(countryName);
  await pressAtlasRow(countryName);
}

/** Returns the names in the mounted rows of the atlas list. */
export function getAtlasRowNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /, capital / })
    .map((row) => row.props.accessibilityLabel.split(', capital ')[0]);
}
