import { countries } from '@/src/data/countries';

import { createLocalProjection, unprojectPoint } from '../projection';

test('unprojectPoint recovers the coordinates of every capital', () => {
  for (const { capitalPoint, capitalLon, capitalLat } of countries) {
    const [longitude, latitude] = unprojectPoint(capitalPoint);

    expect(longitude > 180 ? longitude - 360 : longitude).toBeCloseTo(capitalLon);
    expect(latitude).toBeCloseTo(capitalLat);
  }
});

test('createLocalProjection draws a degree of longitude half as long at 60° N', () => {
  const projectLonLat = createLocalProjection([10, 60], 100_000);

  expect(projectLonLat([11, 60]).x / projectLonLat([10, 59]).y).toBeCloseTo(0.5);
});
