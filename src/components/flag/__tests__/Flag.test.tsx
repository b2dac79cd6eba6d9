import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { countries } from '@/src/data/countries';
import { getFlagArtwork, getFlagImage } from '@/src/data/flags';

import { Flag } from '../Flag';

describe('Flag', () => {
  test('describes its design to screen readers when labeled', () => {
    render(<Flag countryId="JPN" width={90} height={60} labeled />);

    expect(screen.getByRole('img', { name: 'A red disk on white' })).toBeOnTheScreen();
  });

  test('is hidden from screen readers by default', () => {
    render(<Flag countryId="JPN" width={90} height={60} />);

    expect(screen.queryByRole('img')).toBeNull();
  });

  test.each([
    ['GBR', { width: 90, height: 45 }],
    ['VAT', { width: 60, height: 60 }],
  ])('fits %s into the box at its true aspect ratio', (countryId, expectedSize) => {
    render(<Flag countryId={countryId} width={90} height={60} />);

    expect(screen.UNSAFE_getByType(Image).props.style).toEqual(expectedSize);
  });
});

describe('flag artwork', () => {
  test('exists as shapes or an image for every country', () => {
    expect(
      countries.filter(
        ({ flagAsset }) => !getFlagArtwork(flagAsset).shapes && !getFlagImage(flagAsset),
      ),
    ).toEqual([]);
  });

  test.each([
    ['sy', ['#000', '#fff', '#007a3d', '#ce1126']],
    ['ss', ['#fff', '#000001', '#da121a', '#078930', '#00b6f2', '#fcdd09']],
  ])('%s has the colors of its current design', (flagAsset, expectedFills) => {
    expect(getFlagArtwork(flagAsset).shapes?.map((shape) => shape.fill)).toEqual(expectedFills);
  });
});
