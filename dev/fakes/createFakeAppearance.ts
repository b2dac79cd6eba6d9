import type { Appearance } from '@/src/services/appearance';

export interface FakeAppearance extends Appearance {
  colorScheme: string;
}

export function createFakeAppearance(): FakeAppearance {
  const appearance: FakeAppearance = {
    colorScheme: 'unspecified',
    setColorScheme: (colorScheme) => {
      appearance.colorScheme = colorScheme;
    },
  };
  return appearance;
}
