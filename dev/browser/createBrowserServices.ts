import { createFakeAppearance } from '@/dev/fakes/createFakeAppearance';
import { createFakeHaptics } from '@/dev/fakes/createFakeHaptics';
import { createFakeReminders } from '@/dev/fakes/createFakeReminders';
import { createFakeScreenReader } from '@/dev/fakes/createFakeScreenReader';
import { showToast } from '@/src/components/feedback/showToast';
import type { Services } from '@/src/services/services';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';

const SESSION_KEY = 'dev/session';

/** Stand-ins for the services that have no browser implementation. */
export function createBrowserServices(): Partial<Services> {
  return {
    appearance: createFakeAppearance(),
    haptics: createFakeHaptics(),
    reminders: createFakeReminders(),
    tokenStore: {
      loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
      saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
      deleteSession: async () => localStorage.removeItem(SESSION_KEY),
    },
    files: browserFiles,
    // react-native-web reports a screen reader as always on.
    screenReader: createFakeScreenReader(),
    textSharing: {
      shareText: async (message) => {
        await navigator.clipboard.writeText(message);
        showToast('Copied to the clipboard', 'success');
      },
    },
    DateTimePicker: BrowserDateTimePicker,
  };
}
