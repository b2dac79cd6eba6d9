import { countries, getCountry } from '@/src/data/countries';
import { getDueItems, groupTopics } from '@/src/features/review/reviewQueue';
import { spreadTopics, takeTopics } from '@/src/features/review/topics';
import type { Learner } from '@/src/types/learner';
import type { ReviewItem, Skill, Topic } from '@/src/types/review';

import { getCoachingQuestionCount } from './coachingUsage';
import { sortForTeaching } from './teachingOrder';

/** Without this limit, the daily quiz's countries crowd the plan out of coaching. */
export const MAX_OUTSIDE_PLAN_SHARE = 0.25;

/** Selects due items, then the plan's unseen topics, then its least recently answered items. */
export function selectCoachingTopics(learner: Learner): Topic[] {
  const { plan, progress, unlockedSkills, now } = learner;
  const questionCount = getCoachingQuestionCount(learner);
  const planIds = new Set(plan.targetCountryIds);
  const planTopics = listTeachingTopics(plan.targetCountryIds, unlockedSkills);
  const { due, unseen, scheduled } = groupTopics(planTopics, progress.items, now);

  const hasPlanWork = due.length + unseen.length > 0;
  const outsideLimit = Math.floor(questionCount * (hasPlanWork ? MAX_OUTSIDE_PLAN_SHARE : 1));
  const dueItems = getDueItems(progress.items, unlockedSkills, now);
  const candidates = [
    ...limitOutsideItems(dueItems, planIds, outsideLimit),
    ...unseen,
    ...scheduled,
  ];

  // Only a plan with fewer countries than questions asks about a country more than once.
  const getCountryLimit = (countryId: string): number =>
    planIds.has(countryId) ? Math.ceil(questionCount / planIds.size) : 1;
  const selected = takeTopics(candidates, questionCount, getCountryLimit);
  const fillTopics = selected.length < questionCount ? listFillTopics(learner) : [];
  return spreadTopics(takeTopics([...selected, ...fillTopics], questionCount, getCountryLimit));
}

/** Each country starts with a different skill than the one before it, so that sessions vary. */
function listTeachingTopics(countryIds: string[], skills: readonly Skill[]): Topic[] {
  return sortForTeaching(countryIds).flatMap((countryId, countryIndex) =>
    skills.map((_, offset) => ({
      countryId,
      skill: skills[(countryIndex + offset) % skills.length],
    })),
  );
}

function limitOutsideItems(items: ReviewItem[], planIds: Set<string>, limit: number): ReviewItem[] {
  const isLimited = (item: ReviewItem): boolean =>
    !item.isRequested && !planIds.has(item.countryId);
  const allowedItems = takeTopics(items.filter(isLimited), limit);
  return items.filter((item) => !isLimited(item) || allowedItems.includes(item));
}

/** Lists the topics outside a plan: those of its regions, then its continents, then the world. */
function listFillTopics({ plan, progress, unlockedSkills, now }: Learner): Topic[] {
  const planCountries = plan.targetCountryIds.map((countryId) => getCountry(countryId));
  const regions = new Set(planCountries.map((country) => country.region));
  const continents = new Set(planCountries.map((country) => country.continent));
  const others = countries.filter((country) => !planCountries.includes(country));
  const tiers = [
    others.filter(({ region }) => regions.has(region)),
    others.filter(({ region, continent }) => !regions.has(region) && continents.has(continent)),
    others.filter(({ continent }) => !continents.has(continent)),
  ].map((tier) => {
    const countryIds = tier.map((country) => country.id);
    return groupTopics(listTeachingTopics(countryIds, unlockedSkills), progress.items, now);
  });
  // Due items come last, because those within the outside-plan limit are already selected.
  return [
    ...tiers.flatMap(({ unseen, scheduled }) => [...unseen, ...scheduled]),
    ...tiers.flatMap(({ due }) => due),
  ];
}
