import * as v from 'valibot';

import { DAILY_MINUTES, GOALS, type Plan } from '@/src/types/plan';

import { countryIdSchema, dateTimeSchema, localDateSchema } from './primitives';

export const planSchema: v.GenericSchema<unknown, Plan> = v.object({
  id: v.string(),
  goal: v.picklist(GOALS),
  targetCountryIds: v.pipe(
    v.array(countryIdSchema),
    v.nonEmpty(),
    v.check((ids) => new Set(ids).size === ids.length, 'Expected each country id once'),
  ),
  dailyMinutes: v.picklist(DAILY_MINUTES),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  departureDate: v.nullable(localDateSchema),
  createdAt: dateTimeSchema,
});
