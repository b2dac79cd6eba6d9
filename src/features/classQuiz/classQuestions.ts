import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { getPracticeSkills } from '@/src/features/quiz/practice';
import { createQuestion } from '@/src/features/quiz/questions';
import { createSeededRandom, shuffleArray } from '@/src/features/random/random';
import { listTopics, takeTopics } from '@/src/features/review/topics';
import type { ClassQuiz, Question } from '@/src/types/quiz';

import { formatClassCode } from './classCode';

/** Returns questions that depend only on the quiz's code, so that every learner gets the same. */
export function createClassQuestions(quiz: ClassQuiz): Question[] {
  const random = createSeededRandom(`class:${formatClassCode(quiz)}`);
  const topics = listTopics(
    getAreaCountryIds(quiz.scope),
    getPracticeSkills(quiz.mode, quiz.direction),
  );
  return takeTopics(shuffleArray(topics, random), quiz.questionCount).map((topic) =>
    createQuestion(topic, random),
  );
}
