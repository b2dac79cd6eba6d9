import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Appearance } from 'react-native';

import { storeBillingModule } from '@/modules/store-billing';
import { SystemDateTimePicker } from '@/src/components/picker/SystemDateTimePicker';
import type { Clock } from '@/src/services/clock';
import { deviceFiles } from '@/src/services/deviceFiles';
import { deviceHaptics } from '@/src/services/deviceHaptics';
import { createHttpAccountApi } from '@/src/services/httpAccountApi';
import { createNetInfoNetwork } from '@/src/services/netInfoNetwork';
import { createNotificationReminders } from '@/src/services/notificationReminders';
import { secureTokenStore } from '@/src/services/secureTokenStore';
import type { Services } from '@/src/services/services';
import { createStoreBilling } from '@/src/services/storeBilling';
import { createSystemLinks } from '@/src/services/systemLinks';
import { systemScreenReader } from '@/src/services/systemScreenReader';
import { systemTextSharing } from '@/src/services/systemTextSharing';

export function createProductionServices(apiUrl: string | undefined, clock: Clock): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    clock,
    random: Math.random,
    keyValueStorage: AsyncStorage,
    billing: createStoreBilling(storeBillingModule, clock),
    accountApi: createHttpAccountApi(apiUrl, clock),
    tokenStore: secureTokenStore,
    network: createNetInfoNetwork(),
    appearance: Appearance,
    haptics: deviceHaptics,
    reminders: createNotificationReminders(),
    files: deviceFiles,
    links: createSystemLinks(),
    screenReader: systemScreenReader,
    textSharing: systemTextSharing,
    DateTimePicker: SystemDateTimePicker,
  };
}
