import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_PROGRESS } from '@/src/features/progress/emptyProgress';
import { requestTopics } from '@/src/features/review/reviewQueue';
import type { Services } from '@/src/services/services';
import { appendToHistory, clearHistory } from '@/src/storage/history';
import { pendingImportRecord, progressRecord, type Replacement } from '@/src/storage/records';
import type { RecordStorage } from '@/src/storage/recordStorage';
import type { Progress } from '@/src/types/progress';
import type { Topic } from '@/src/types/review';

import type { DiagnosticsState } from './diagnosticsStore';
import type { PlanState } from './planStore';

export interface ProgressState {
  progress: Progress;
  /** Saves in one write, then moves any ended sessions to the history. */
  saveProgress: (progress: Progress) => void;
  /** Makes the topics due now, ahead of other due items. */
  requestPractice: (topics: Topic[]) => void;
  /** Replaces progress, history and the plan, all or nothing. If it rejects, nothing has changed. */
  replaceData: (replacement: Replacement) => Promise<void>;
  /** Applies a replacement that is stored under the `pendingImport` key. */
  applyReplacement: (replacement: Replacement) => void;
  resetProgress: () => Promise<void>;
}

interface Dependencies {
  plan: StoreApi<PlanState>;
  diagnostics: StoreApi<DiagnosticsState>;
}

export function createProgressStore(
  { clock }: Services,
  storage: RecordStorage,
  { plan, diagnostics }: Dependencies,
): StoreApi<ProgressState> {
  return createStore<ProgressState>((set, get) => {
    let pendingArchive = Promise.resolve();

    function writeProgress(progress: Progress): void {
      storage.write(progressRecord, progress);
      set({ progress });
    }

    async function archiveSessions(): Promise<void> {
      const { unarchivedSessions: sessions, historyChunkIndex: chunkIndex } = get().progress;
      if (sessions.length === 0) return;
      const historyChunkIndex = await appendToHistory(storage, chunkIndex, sessions);
      const { progress } = get();
      const unarchivedSessions = progress.unarchivedSessions.slice(sessions.length);
      writeProgress({ ...progress, unarchivedSessions, historyChunkIndex });
    }

    return {
      progress: EMPTY_PROGRESS,
      saveProgress: (progress) => {
        writeProgress(progress);
        pendingArchive = pendingArchive
          .then(archiveSessions)
          .catch((error: unknown) => diagnostics.getState().logError('archiveSessions', error));
      },
      requestPractice: (topics) => {
        const { progress } = get();
        writeProgress({
          ...progress,
          items: requestTopics(progress.items, topics, clock.getNow()),
        });
      },
      replaceData: async (replacement) => {
        await pendingArchive;
        // The device's usage stays, so that a reset or an import grants no second free session.
        const { coachingUsage } = get().progress;
        const pending = { ...replacement, progress: { ...replacement.progress, coachingUsage } };
        await storage.writeOnce(pendingImportRecord, pending);
        get().applyReplacement(pending);
      },
      applyReplacement: (replacement) => {
        clearHistory(storage);
        if (replacement.plan) plan.getState().savePlan(replacement.plan);
        writeProgress(replacement.progress);
        storage.removeByPrefix(pendingImportRecord.key);
      },
      resetProgress: () => get().replaceData({ plan: null, progress: EMPTY_PROGRESS }),
    };
  });
}
