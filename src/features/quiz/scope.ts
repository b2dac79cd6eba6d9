import { listTopics } from '@/src/features/review/topics';
import { getWeakItems } from '@/src/features/review/weakSpots';
import type { Learner } from '@/src/types/learner';
import type { Scope } from '@/src/types/quiz';
import type { Skill, Topic } from '@/src/types/review';

import { getAreaCountryIds } from './areas';

/** Returns the stored form of a scope, such as `world` or `continent:Europe`. */
export function getScopeKey(scope: Scope): string {
  return 'name' in scope ? `${scope.type}:${scope.name}` : scope.type;
}

/** Returns the scope's topics for `skills`; weak spots come weakest first. */
export function getScopeTopics(scope: Scope, skills: readonly Skill[], learner: Learner): Topic[] {
  switch (scope.type) {
    case 'weakSpots':
      return getWeakItems(learner.progress.items, skills);
    case 'plan':
      return listTopics(learner.plan.targetCountryIds, skills);
    default:
      return listTopics(getAreaCountryIds(scope), skills);
  }
}
