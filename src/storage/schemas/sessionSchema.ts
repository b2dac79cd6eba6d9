import * as v from 'valibot';

import { SESSION_MODES, SESSION_STATES, type Session } from '@/src/types/session';

import { countSchema, dateTimeSchema, topicEntries } from './primitives';

const answerSchema = v.object({
  sessionId: v.string(),
  ...topicEntries,
  chosen: v.string(),
  correct: v.boolean(),
  ms: countSchema,
  isRetry: v.boolean(),
});

export const sessionSchema: v.GenericSchema<unknown, Session> = v.object({
  id: v.string(),
  mode: v.picklist(SESSION_MODES),
  scope: v.string(),
  questionCount: countSchema,
  startedAt: dateTimeSchema,
  endedAt: v.nullable(dateTimeSchema),
  state: v.picklist(SESSION_STATES),
  answers: v.array(answerSchema),
});
