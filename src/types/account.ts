import * as v from 'valibot';

export const accountSessionSchema = v.object({
  token: v.pipe(v.string(), v.nonEmpty()),
  userId: v.string(),
  email: v.string(),
});

/** A bearer token and the account that it belongs to. */
export type AccountSession = v.InferOutput<typeof accountSessionSchema>;
