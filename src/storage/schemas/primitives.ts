import * as v from 'valibot';

import { isCountryId } from '@/src/data/countries';
import { isLocalDate } from '@/src/features/calendar/localDate';
import { SKILLS } from '@/src/types/review';

const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

// These four are single checks rather than pipes: launch runs them for every field of 788 items.

export const countSchema = v.custom<number>(
  (input) => Number.isSafeInteger(input) && Number(input) >= 0,
  'Expected a non-negative integer',
);

export const dateTimeSchema = v.custom<string>(
  (input) =>
    typeof input === 'string' && DATE_TIME_PATTERN.test(input) && !Number.isNaN(Date.parse(input)),
  'Expected a datetime as YYYY-MM-DDTHH:mm:ss.sssZ',
);

export const localDateSchema = v.custom<string>(
  (input) => typeof input === 'string' && isLocalDate(input),
  'Expected a date as YYYY-MM-DD',
);

export const countryIdSchema = v.custom<string>(
  (input) => typeof input === 'string' && isCountryId(input),
  'Expected a country id',
);

export const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const topicEntries = { countryId: countryIdSchema, skill: v.picklist(SKILLS) };
