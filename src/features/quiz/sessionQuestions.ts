import { formatLocalDate } from '@/src/features/calendar/localDate';
import { createClassQuestions } from '@/src/features/classQuiz/classQuestions';
import { selectCoachingTopics } from '@/src/features/coaching/coachingTopics';
import { selectPlacementTopics } from '@/src/features/coaching/placement';
import { createDailyQuestions } from '@/src/features/daily/dailyQuiz';
import { getDailyResult } from '@/src/features/daily/dailyResults';
import { shuffleArray, type Random } from '@/src/features/random/random';
import type { Learner } from '@/src/types/learner';
import type { Question, QuestionFormat, SessionRequest } from '@/src/types/quiz';
import type { MixUp, Topic } from '@/src/types/review';

import { hasLookalikeFlag } from './distractors';
import { getConfusedCountryIds } from './mixUps';
import { selectPracticeTopics } from './practice';
import { createQuestion } from './questions';
import { createRetry } from './retries';

/** Returns the planned questions of a session. A timed session plans none: it draws one at a time. */
export function createSessionQuestions(
  request: SessionRequest,
  learner: Learner,
  random: Random,
): Question[] {
  const { progress, now } = learner;
  const createQuestions = (topics: Topic[]): Question[] =>
    topics.map((topic) => createAdaptiveQuestion(topic, progress.mixUps, random));

  switch (request.mode) {
    case 'capital':
    case 'flag':
      return selectPracticeTopics(request, learner, random).map((topic) => {
        const format = request.isTyped && !hasLookalikeFlag(topic) ? 'typed' : 'choice';
        return createAdaptiveQuestion(topic, progress.mixUps, random, format);
      });
    case 'map':
      return createQuestions(selectPracticeTopics(request, learner, random));
    case 'coaching':
      return createQuestions(selectCoachingTopics(learner));
    case 'placement':
      return createQuestions(selectPlacementTopics(learner));
    case 'drill':
      return createDrillQuestions(request.topics, learner, random);
    case 'daily': {
      const { date, results } = getDailyResult(progress.dailyResults, formatLocalDate(now));
      return createDailyQuestions(date).slice(results.length);
    }
    case 'misses':
      return request.questions.map((question) => createRetry(question, random));
    case 'class':
      return createClassQuestions(request.quiz);
    case 'timed':
      return [];
  }
}

/** Creates a question that offers the learner's earlier mix-ups as distractors. */
export function createAdaptiveQuestion(
  topic: Topic,
  mixUps: MixUp[],
  random: Random,
  format?: QuestionFormat,
): Question {
  const preferredDistractorIds = getConfusedCountryIds(mixUps, topic);
  return createQuestion(topic, random, { format, preferredDistractorIds });
}

/** A drill also offers its own countries as distractors, so that the learner tells them apart. */
function createDrillQuestions(topics: Topic[], learner: Learner, random: Random): Question[] {
  const countryIds = topics.map((topic) => topic.countryId);
  const unlockedTopics = topics.filter((topic) => learner.unlockedSkills.includes(topic.skill));
  return shuffleArray(unlockedTopics, random).map((topic) => {
    const confusedIds = getConfusedCountryIds(learner.progress.mixUps, topic);
    return createQuestion(topic, random, {
      preferredDistractorIds: [...countryIds, ...confusedIds],
    });
  });
}
