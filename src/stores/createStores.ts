import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/src/services/services';
import { createRecordStorage } from '@/src/storage/recordStorage';

import { createAccountStore, type AccountState } from './accountStore';
import { createDiagnosticsStore, type DiagnosticsState } from './diagnosticsStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createLaunchStore, type LaunchState } from './launchStore';
import { createPlanStore, type PlanState } from './planStore';
import { createProgressStore, type ProgressState } from './progressStore';
import { createQuizStore, type QuizState } from './quizStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSubscriptionStore, type SubscriptionState } from './subscriptionStore';
import { createTimeStore, type TimeState } from './timeStore';

export interface StoreStates {
  saveStatus: { isFailing: boolean };
  time: TimeState;
  settings: SettingsState;
  diagnostics: DiagnosticsState;
  entitlement: EntitlementState;
  account: AccountState;
  subscription: SubscriptionState;
  plan: PlanState;
  progress: ProgressState;
  quiz: QuizState;
  launch: LaunchState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(services: Services): Stores {
  const saveStatus = createStore(() => ({ isFailing: false }));
  const storage = createRecordStorage(services.keyValueStorage, {
    onFailure: (error) => {
      if (saveStatus.getState().isFailing) return;
      saveStatus.setState({ isFailing: true });
      diagnostics.getState().logError('writeRecord', error);
    },
    onIdle: () => saveStatus.setState({ isFailing: false }),
  });

  const time = createTimeStore(services);
  const settings = createSettingsStore(storage);
  const diagnostics = createDiagnosticsStore(services, storage, settings);
  const entitlement = createEntitlementStore(storage);
  const account = createAccountStore(services, { diagnostics, entitlement });
  const subscription = createSubscriptionStore(services, { account, diagnostics, entitlement });
  const plan = createPlanStore(services, storage);
  const progress = createProgressStore(services, storage, { plan, diagnostics });
  const persistedStores = { settings, diagnostics, entitlement, plan, progress };
  const quiz = createQuizStore(services, persistedStores);
  const launch = createLaunchStore(services, storage, persistedStores);

  return { ...persistedStores, saveStatus, time, account, subscription, quiz, launch };
}
