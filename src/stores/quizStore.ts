import { createStore, type StoreApi } from 'zustand/vanilla';

import { unlockAchievements } from '@/src/features/achievements/achievements';
import { getUnlockedSkills } from '@/src/features/entitlement/access';
import { hasProAccess } from '@/src/features/entitlement/validity';
import { recordAttempt } from '@/src/features/progress/recordAttempt';
import { abandonSession, completeSession } from '@/src/features/progress/sessionLifecycle';
import { gradeResponse } from '@/src/features/quiz/grading';
import {
  addAttempt,
  advanceRun,
  getCurrentFeedback,
  getCurrentQuestion,
  isRunFinished,
  pauseRun,
  resumeRun,
  startRun,
  type QuizRun,
} from '@/src/features/quiz/quizRun';
import { createSession } from '@/src/features/quiz/session';
import { createSummary, type SessionSummary } from '@/src/features/quiz/summary';
import { isPaused } from '@/src/features/timed/timer';
import type { Services } from '@/src/services/services';
import type { Progress } from '@/src/types/progress';
import type { LearnerResponse, SessionRequest } from '@/src/types/quiz';

import type { DiagnosticsState } from './diagnosticsStore';
import type { EntitlementState } from './entitlementStore';
import type { PlanState } from './planStore';
import type { ProgressState } from './progressStore';

export interface QuizState {
  /** The latest run. It stays after the session ends, so that the Quiz screen can animate out. */
  run: QuizRun | null;
  /** Set once the run is completed. */
  summary: SessionSummary | null;
  /** Returns `false` if the request has nothing to ask. */
  startSession: (request: SessionRequest) => boolean;
  /** Does nothing if the current question is already answered. */
  submitResponse: (response: LearnerResponse) => void;
  showNextQuestion: () => void;
  /** Stops the time taken, and the countdown of a timed session. */
  pauseSession: () => void;
  resumeSession: () => void;
  /** Completes a timed session whose deadline has passed. */
  checkDeadline: () => void;
  leaveSession: () => void;
}

interface Dependencies {
  plan: StoreApi<PlanState>;
  progress: StoreApi<ProgressState>;
  entitlement: StoreApi<EntitlementState>;
  diagnostics: StoreApi<DiagnosticsState>;
}

export function createQuizStore(
  { clock, random }: Services,
  stores: Dependencies,
): StoreApi<QuizState> {
  const { saveProgress } = stores.progress.getState();
  const { logEvent } = stores.diagnostics.getState();
  const getProgress = (): Progress => stores.progress.getState().progress;

  return createStore<QuizState>((set, get) => {
    const getActiveRun = (): QuizRun | null => (getProgress().activeSession ? get().run : null);

    /** The last answer and the completion of its session share one write. */
    function saveRun(run: QuizRun, progress: Progress, now: Date): void {
      const finishedSession = isRunFinished(run, now) ? progress.activeSession : null;
      const updated = finishedSession ? completeSession(progress, now) : progress;
      const finalProgress = unlockAchievements(updated, run.initialLearner.unlockedSkills, now);
      saveProgress(finalProgress);
      const summary = finishedSession && createSummary(run, finishedSession, finalProgress, now);
      set({ run, summary });
      if (summary) logEvent('sessionCompleted', run.request.mode);
    }

    return {
      run: null,
      summary: null,
      startSession: (request) => {
        const { plan } = stores.plan.getState();
        if (!plan) return false;
        const now = clock.getNow();
        const isPro = hasProAccess(stores.entitlement.getState().entitlements, now);
        const progress = abandonSession(getProgress(), now);
        const learner = { plan, progress, unlockedSkills: getUnlockedSkills(isPro), now };
        const run = startRun(request, learner, random);
        if (!run) return false;
        saveProgress({ ...progress, activeSession: createSession(run, now, random) });
        set({ run, summary: null });
        logEvent('sessionStarted', request.mode);
        return true;
      },
      submitResponse: (response) => {
        get().checkDeadline();
        const run = getActiveRun();
        if (!run || getCurrentFeedback(run) || isPaused(run.timer)) return;
        const now = clock.getNow();
        const ms = Math.max(now.getTime() - run.questionShownAt, 0);
        const attempt = gradeResponse(getCurrentQuestion(run), response, ms);
        saveRun(addAttempt(run, attempt, random), recordAttempt(getProgress(), attempt, now), now);
      },
      showNextQuestion: () => {
        const run = getActiveRun();
        if (!run || !getCurrentFeedback(run) || isPaused(run.timer)) return;
        set({ run: advanceRun(run, clock.getNow(), random) });
      },
      pauseSession: () => {
        const run = getActiveRun();
        if (run) set({ run: pauseRun(run, clock.getNow()) });
      },
      resumeSession: () => {
        const run = getActiveRun();
        if (run) set({ run: resumeRun(run, clock.getNow(), random) });
      },
      checkDeadline: () => {
        const run = getActiveRun();
        const now = clock.getNow();
        if (run && !isPaused(run.timer) && isRunFinished(run, now)) {
          saveRun(run, getProgress(), now);
        }
      },
      leaveSession: () => saveProgress(abandonSession(getProgress(), clock.getNow())),
    };
  });
}
