import type { Attempt, LearnerResponse, Question } from '@/src/types/quiz';

import { isConflicting } from './distractors';
import { findCorrectSpelling, findCountryIdByAnswer, gradeTypedAnswer } from './typedAnswer';

export function gradeResponse(question: Question, response: LearnerResponse, ms: number): Attempt {
  const { countryId, skill } = question;
  const miss: Attempt = {
    question,
    response,
    ms,
    chosenId: null,
    correct: false,
    correctSpelling: null,
  };
  switch (response.type) {
    case 'skip':
      return miss;
    case 'country':
      return { ...miss, chosenId: response.countryId, correct: response.countryId === countryId };
    case 'text': {
      const grade = gradeTypedAnswer(response.text, countryId, skill);
      if (grade === 'wrong') {
        const chosenId = findCountryIdByAnswer(response.text, skill);
        // "Jerusalem" typed for Palestine is not a mix-up with Israel.
        return chosenId && isConflicting(question, chosenId) ? miss : { ...miss, chosenId };
      }
      const correctSpelling =
        grade === 'misspelled' ? findCorrectSpelling(response.text, countryId, skill) : null;
      return { ...miss, chosenId: countryId, correct: true, correctSpelling };
    }
  }
}
