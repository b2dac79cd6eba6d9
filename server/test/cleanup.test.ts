import { EMAIL } from './helpers/apiClient';
import { runSql } from './helpers/temporaryDatabase';
import { startTestServer } from './helpers/testServer';

test.each([
  ['deletes an expired session', 'sessions', "expires_at = now() - interval '1 minute'", 0],
  ['keeps a valid session', 'sessions', "expires_at = now() + interval '5 minutes'", 1],
  [
    'deletes a code that no limit counts',
    'sign_in_codes',
    "created_at = now() - interval '24:11'",
    0,
  ],
  [
    'keeps a code that the daily limit counts',
    'sign_in_codes',
    "created_at = now() - interval '24:05'",
    1,
  ],
])('a starting instance %s', async (_title, table, assignment, expectedRowCount) => {
  const { signIn, databaseUrl } = await startTestServer();
  await signIn(EMAIL);
  await runSql(databaseUrl, `update ${table} set ${assignment}`);

  await startTestServer({ databaseUrl });

  expect(await runSql(databaseUrl, `select * from ${table}`)).toHaveLength(expectedRowCount);
});
