import { getCountry } from '@/src/data/countries';
import type { Random } from '@/src/features/random/random';
import { CAPITAL_SKILLS } from '@/src/features/review/topics';
import type { Question, QuestionFormat } from '@/src/types/quiz';
import type { Skill, Topic } from '@/src/types/review';

import { pickChoiceIds } from './distractors';

interface QuestionOptions {
  /** Defaults to a map tap for the map skill and to four choices for the others. */
  format?: QuestionFormat;
  preferredDistractorIds?: readonly string[];
}

export function createQuestion(
  topic: Topic,
  random: Random,
  { format = getDefaultFormat(topic.skill), preferredDistractorIds = [] }: QuestionOptions = {},
): Question {
  return {
    countryId: topic.countryId,
    skill: topic.skill,
    format,
    choiceIds: pickChoiceIds(topic, preferredDistractorIds, random),
    retryCount: 0,
  };
}

/** Whether the prompt contains the answer, as "Mexico City" contains "Mexico". */
export function isSelfRevealing({ countryId, skill }: Topic): boolean {
  return CAPITAL_SKILLS.includes(skill) && getCountry(countryId).capitalRevealsName;
}

/** Returns the text that stands for `countryId` as an answer: its capital or its name. */
export function getAnswerText({ countryId, skill }: Topic): string {
  const country = getCountry(countryId);
  return skill === 'countryToCapital' ? country.capital : country.name;
}

function getDefaultFormat(skill: Skill): QuestionFormat {
  return skill === 'map' ? 'mapTap' : 'choice';
}
