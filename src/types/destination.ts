import type { SessionRequest, SetupMode } from './quiz';

/** Something that the learner can open and that may need Pro. */
export type Destination =
  | { type: 'atlasEntry'; countryId: string }
  | { type: 'sessionSetup'; mode: SetupMode }
  | { type: 'session'; request: SessionRequest };
