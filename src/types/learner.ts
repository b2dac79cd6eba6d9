import type { Plan } from './plan';
import type { Progress } from './progress';
import type { Skill } from './review';

/** The learner's state at one moment: the input of question selection. */
export interface Learner {
  plan: Plan;
  progress: Progress;
  unlockedSkills: readonly Skill[];
  now: Date;
}
