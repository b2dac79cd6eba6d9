import type { Random } from '@/src/features/random/random';

import type { AccountApi } from './accountApi';
import type { Appearance } from './appearance';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DateTimePicker } from './dateTimePicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { Network } from './network';
import type { Reminders } from './reminders';
import type { ScreenReader } from './screenReader';
import type { TextSharing } from './textSharing';
import type { TokenStore } from './tokenStore';

/** Everything outside the app's own code. An entry point passes these to `<App>`. */
export interface Services {
  appVersion: string;
  clock: Clock;
  random: Random;
  keyValueStorage: KeyValueStorage;
  billing: Billing;
  accountApi: AccountApi;
  tokenStore: TokenStore;
  network: Network;
  appearance: Appearance;
  haptics: Haptics;
  reminders: Reminders;
  files: Files;
  links: Links;
  screenReader: ScreenReader;
  textSharing: TextSharing;
  DateTimePicker: DateTimePicker;
}
