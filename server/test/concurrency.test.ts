import { migrateDatabase } from '@/server/src/database/migrate';
import type { PurchaseVerifiers } from '@/server/src/purchases/purchaseVerifier';

import { EMAIL, OTHER_EMAIL } from './helpers/apiClient';
import { PURCHASE_TOKEN, startMockGooglePlay } from './helpers/mockGooglePlay';
import { runSql } from './helpers/temporaryDatabase';
import { prepareTestDatabase } from './helpers/testDatabase';
import { getWrongCode, startTestServer } from './helpers/testServer';

async function startTwoInstances(verifiers?: PurchaseVerifiers) {
  const first = await startTestServer({ verifiers });
  const { databaseUrl, mailCatcher } = first;
  return [first, await startTestServer({ databaseUrl, mailCatcher, verifiers })];
}

function getSortedStatuses(responses: { status: number }[]) {
  return responses.map(({ status }) => status).sort();
}

test('50 parallel wrong guesses across two instances use exactly 5 attempts', async () => {
  const instances = await startTwoInstances();
  const wrongCode = getWrongCode(await instances[0].receiveCode(EMAIL));

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) => instances[index % 2].api.verifyCode(EMAIL, wrongCode)),
  );

  const [row] = await runSql(instances[0].databaseUrl, 'select failure_times from sign_in_codes');
  expect(row.failure_times).toHaveLength(5);
  // The fifth attempt is already answered with code_expired.
  expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(4);
  expect(responses.filter(({ body }) => body.code === 'code_expired')).toHaveLength(46);
});

test('two parallel right guesses across two instances give one token', async () => {
  const instances = await startTwoInstances();
  const code = await instances[0].receiveCode(EMAIL);

  const responses = await Promise.all(instances.map(({ api }) => api.verifyCode(EMAIL, code)));

  expect(getSortedStatuses(responses)).toEqual([200, 401]);
  expect(await runSql(instances[0].databaseUrl, 'select * from sessions')).toHaveLength(1);
});

test('parallel code requests across two instances send one mail', async () => {
  const instances = await startTwoInstances();

  await Promise.all(
    Array.from({ length: 10 }, (_, index) => instances[index % 2].api.requestCode(EMAIL)),
  );

  expect(instances[0].mailCatcher.mails).toHaveLength(1);
});

test('a purchase that two accounts submit in parallel goes to one', async () => {
  const googlePlay = await startMockGooglePlay();
  googlePlay.setSubscription(PURCHASE_TOKEN);
  const [first, second] = await startTwoInstances({ google: googlePlay.verifier });
  const firstToken = await first.signIn(EMAIL);
  const secondToken = await second.signIn(OTHER_EMAIL);

  const responses = await Promise.all([
    first.api.submitPurchase(firstToken, 'google', PURCHASE_TOKEN),
    second.api.submitPurchase(secondToken, 'google', PURCHASE_TOKEN),
  ]);

  expect(getSortedStatuses(responses)).toEqual([200, 409]);
});

test('four instances can migrate an empty database at once', async () => {
  const databaseUrl = await prepareTestDatabase();

  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)));

  expect(await runSql(databaseUrl, 'select * from accounts')).toEqual([]);
});
