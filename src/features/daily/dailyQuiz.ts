import { millisecondsInDay } from 'date-fns/constants';

import { getCountry } from '@/src/data/countries';
import { isLocalDate } from '@/src/features/calendar/localDate';
import { getAreaCountryIds } from '@/src/features/quiz/areas';
import { createQuestion, isSelfRevealing } from '@/src/features/quiz/questions';
import { createSeededRandom, shuffleArray } from '@/src/features/random/random';
import type { Question } from '@/src/types/quiz';
import type { Skill, Topic } from '@/src/types/review';

/** Flag and map come first, for the countries whose capital reveals their name. */
const DAILY_SKILLS: Skill[] = [
  'flag',
  'map',
  'flag',
  'map',
  'flag',
  'countryToCapital',
  'capitalToCountry',
  'countryToCapital',
  'capitalToCountry',
  'countryToCapital',
];

export const DAILY_QUESTION_COUNT = DAILY_SKILLS.length;

/**
 * The quizzes read an endless sequence of cycles, each holding all 197 countries. A cycle reshuffles
 * one fixed order within blocks of 40, so a country recurs after at least 158 questions, or 15 days.
 */
const BLOCK_SIZE = 40;

/** Returns the questions of a local date, which are the same for every learner. */
export function createDailyQuestions(date: string): Question[] {
  if (!isLocalDate(date)) {
    throw new RangeError(`date must be a calendar date as YYYY-MM-DD, received "${date}"`);
  }
  const random = createSeededRandom(`daily:${date}`);
  const topics = assignSkills(getDailyCountryIds(date));
  return shuffleArray(topics, random).map((topic) =>
    createQuestion(topic, random, { format: 'choice' }),
  );
}

function getDailyCountryIds(date: string): string[] {
  const order = shuffleArray(getAreaCountryIds({ type: 'world' }), createSeededRandom('daily'));
  // A date-only string parses as midnight UTC, so the day number is the same in every time zone.
  const position = (Date.parse(date) / millisecondsInDay) * DAILY_QUESTION_COUNT;
  const cycleIndex = Math.floor(position / order.length);
  const offset = position - cycleIndex * order.length;
  const sequence = [...createCycle(order, cycleIndex), ...createCycle(order, cycleIndex + 1)];
  return sequence.slice(offset, offset + DAILY_QUESTION_COUNT);
}

function createCycle(order: string[], cycleIndex: number): string[] {
  const random = createSeededRandom(`cycle:${cycleIndex}`);
  const cycle: string[] = [];
  for (let start = 0; start < order.length; start += BLOCK_SIZE) {
    cycle.push(...shuffleArray(order.slice(start, start + BLOCK_SIZE), random));
  }
  return cycle;
}

function assignSkills(countryIds: string[]): Topic[] {
  const getRank = (countryId: string): number => (getCountry(countryId).capitalRevealsName ? 0 : 1);
  return [...countryIds]
    .sort((a, b) => getRank(a) - getRank(b))
    .map((countryId, index): Topic => ({ countryId, skill: DAILY_SKILLS[index] }))
    .map((topic) => (isSelfRevealing(topic) ? { ...topic, skill: 'flag' } : topic));
}
