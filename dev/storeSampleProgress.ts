import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { createPlanOptions, INITIAL_PLAN_DRAFT } from '@/src/features/plan/planDraft';
import type { KeyValueStorage } from '@/src/services/keyValueStorage';
import { pendingImportRecord } from '@/src/storage/records';
import { createStores } from '@/src/stores/createStores';
import { PRACTICE_MODES, type Scope, type SessionRequest } from '@/src/types/quiz';

import { createFakeServices } from './fakes/createFakeServices';
import { playSession } from './playSession';

const DAY_COUNT = 28;
const SCOPE: Scope = { type: 'continent', name: 'South America' };
/** Played once each, one a day, on the last days. */
const PRACTICE_REQUESTS: SessionRequest[] = [
  ...PRACTICE_MODES.map((mode): SessionRequest => ({
    mode,
    scope: SCOPE,
    direction: 'both',
    questionCount: 20,
    isTyped: false,
  })),
  { mode: 'timed', scope: SCOPE },
];

/**
 * Plays four weeks of a Europe plan through the real stores, ending the day before `now`. The next
 * launch applies the result as an import, which replaces the stored plan and progress.
 */
export async function storeSampleProgress(storage: KeyValueStorage, now: Date): Promise<void> {
  const services = createFakeServices();
  const stores = createStores(services);
  services.clock.setNow(subDays(now, DAY_COUNT));
  services.billing.setPro(true);
  stores.entitlement.setState({
    entitlements: { store: await services.billing.getEntitlement(), account: null },
  });
  stores.plan
    .getState()
    .savePlan(
      createPlanOptions(
        { ...INITIAL_PLAN_DRAFT, goal: 'continent', continent: 'Europe', dailyMinutes: 15 },
        null,
      ),
    );

  for (let daysAgo = DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    services.clock.setNow(startOfDay(subDays(now, daysAgo)));
    playSession({ mode: 'coaching' }, stores, services);
    if (daysAgo % 4 === 0) playSession({ mode: 'daily' }, stores, services);
    const practiceRequest = PRACTICE_REQUESTS.at(daysAgo - 1);
    if (practiceRequest) playSession(practiceRequest, stores, services);
  }

  const { key, version } = pendingImportRecord;
  const data = { plan: stores.plan.getState().plan, progress: stores.progress.getState().progress };
  await storage.setItem(key, JSON.stringify({ version, data }));
}
