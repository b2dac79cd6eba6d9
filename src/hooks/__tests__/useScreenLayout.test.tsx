import { renderHook } from '@testing-library/react-native';

import { setWindow } from '@/test/helpers/device';

import { useScreenLayout } from '../useScreenLayout';

test.each([
  [320, 568, 1, ['isCompact', 'isShort']],
  [375, 667, 1, ['isCompact']],
  [390, 844, 1, []],
  [390, 844, 2, ['isCompact', 'isShort', 'isLargeText']],
  [667, 375, 1, ['isTwoColumn', 'isCompact', 'isShort']],
  [820, 1180, 1, ['isTablet']],
  [1133, 744, 1, ['isTablet', 'isTwoColumn']],
])('a %d × %d window at font scale %d sets %j', (width, height, fontScale, expectedFlags) => {
  setWindow({ width, height, fontScale });

  const layout = renderHook(useScreenLayout).result.current;

  expect(Object.keys(layout).filter((flag) => layout[flag])).toEqual(expectedFlags);
});
