import { render, screen } from '@testing-library/react-native';
import { Circle, Text } from 'react-native-svg';

import { palettes } from '@/src/theme/palettes';
import { getDrawnFill, layOutMap } from '@/test/helpers/mapGestures';

import { CountryOutlineMap } from '../CountryOutlineMap';
import { LocatorMap } from '../LocatorMap';
import { StaticMap } from '../StaticMap';

function getCircleFills() {
  return screen.UNSAFE_queryAllByType(Circle).map(({ props }) => props.fill);
}

test('LocatorMap highlights its country', async () => {
  render(<LocatorMap countryIds={['NPL']} />);
  await layOutMap();

  expect(getDrawnFill('NPL')).toBe(palettes.light.primary);
  expect(getDrawnFill('BTN')).toBe(palettes.light.mapLand);
});

test('LocatorMap reveals the name neither in text nor to a screen reader', async () => {
  render(<LocatorMap countryIds={['NPL']} />);
  await layOutMap();

  expect(screen.queryByText(/Nepal/)).not.toBeOnTheScreen();
  expect(screen.getByRole('img')).not.toHaveAccessibleName(/Nepal/);
});

test('LocatorMap names both countries with showsNames', async () => {
  render(<LocatorMap countryIds={['SVK', 'SVN']} showsNames />);
  await layOutMap();

  expect(screen.getByText('Slovakia')).toBeOnTheScreen();
  expect(screen.getByText('Slovenia')).toBeOnTheScreen();
});

test('LocatorMap marks a country that is too small to see', async () => {
  render(<LocatorMap countryIds={['NRU']} />);
  await layOutMap();

  expect(getCircleFills()).toContain(palettes.light.primary);
});

test('StaticMap shades large countries by shape and tiny ones by a dot', async () => {
  render(<StaticMap label="Mastery" fills={{ BRA: 'green', NRU: 'teal' }} />);
  await layOutMap({ width: 300, height: 150 });

  expect(getDrawnFill('BRA')).toBe('green');
  expect(getCircleFills()).toEqual(['teal']);
});

test('CountryOutlineMap labels the capital', async () => {
  render(<CountryOutlineMap countryId="NLD" />);
  await layOutMap({ width: 300, height: 200 });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Map of the Netherlands with Amsterdam marked',
  );
  expect(screen.UNSAFE_getAllByType(Text)[0].props.children).toBe('Amsterdam');
});
