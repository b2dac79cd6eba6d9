import type { Attempt, LearnerResponse, Question } from '@/src/types/quiz';

import { findCountryIdByAnswer, gradeTypedAnswer } from './typedAnswer';

export function gradeResponse(question: Question, response: LearnerResponse, ms: number): Attempt {
  const { countryId, skill } = question;
  const miss: Attempt = {
    question,
    response,
    ms,
    chosenId: null,
    correct: false,
    isMisspelled: false,
  };
  switch (response.type) {
    case 'skip':
      return miss;
    case 'country':
      return { ...miss, chosenId: response.countryId, correct: response.countryId === countryId };
    case 'text': {
      const grade = gradeTypedAnswer(response.text, countryId, skill);
      return grade === 'wrong'
        ? { ...miss, chosenId: findCountryIdByAnswer(response.text, skill) }
        : { ...miss, chosenId: countryId, correct: true, isMisspelled: grade === 'misspelled' };
    }
  }
}
