import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/src/navigation/routes';

import { PracticeSetup } from './PracticeSetup';
import { TimedSetup } from './TimedSetup';

export function SessionSetupScreen({ route }: RootScreenProps<'SessionSetup'>): ReactElement {
  const { mode } = route.params;
  return mode === 'timed' ? <TimedSetup /> : <PracticeSetup key={mode} mode={mode} />;
}
