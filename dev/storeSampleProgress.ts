import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { createPlanOptions, INITIAL_PLAN_DRAFT } from '@/src/features/plan/planDraft';
import { getCurrentQuestion } from '@/src/features/quiz/quizRun';
import type { KeyValueStorage } from '@/src/services/keyValueStorage';
import { pendingImportRecord } from '@/src/storage/records';
import { createStores, type Stores } from '@/src/stores/createStores';
import type { SessionRequest } from '@/src/types/quiz';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

const DAY_COUNT = 28;
const ACCURACY = 0.86;
const SECONDS_PER_ANSWER = 4;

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
  }

  const { key, version } = pendingImportRecord;
  const data = { plan: stores.plan.getState().plan, progress: stores.progress.getState().progress };
  await storage.setItem(key, JSON.stringify({ version, data }));
}

function playSession(
  request: SessionRequest,
  { quiz }: Stores,
  { clock, random }: FakeServices,
): void {
  const { startSession, submitResponse, showNextQuestion } = quiz.getState();
  startSession(request);

  for (let state = quiz.getState(); state.run && !state.summary; state = quiz.getState()) {
    const { countryId, choiceIds } = getCurrentQuestion(state.run);
    const wrongId = choiceIds.find((id) => id !== countryId) ?? countryId;
    clock.advance({ seconds: SECONDS_PER_ANSWER });
    submitResponse({ type: 'country', countryId: random() < ACCURACY ? countryId : wrongId });
    showNextQuestion();
  }
}
