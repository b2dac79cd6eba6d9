import type { Random } from '@/src/features/random/random';

import type { Clock } from './clock';
import type { KeyValueStorage } from './keyValueStorage';

/** Everything outside the app's own code. An entry point passes these to `<App>`. */
export interface Services {
  clock: Clock;
  random: Random;
  keyValueStorage: KeyValueStorage;
}
