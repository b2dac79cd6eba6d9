import { RETRY_DELAY_MS } from '@/src/storage/writeQueue';
import { createPlan, createProgress } from '@/test/helpers/builders';
import { flushWrites, launchStores, serializeRecords } from '@/test/helpers/stores';

const COACHING = { mode: 'coaching' };
const planValues = serializeRecords({ plan: createPlan({ dailyMinutes: 5 }) });

jest.useFakeTimers();

describe('with a full disk', () => {
  let app;
  beforeEach(async () => {
    app = await launchStores();
    await app.playSession(COACHING, [true]);
    app.storage.isFull = true;
  });

  test('a failed write is reported', async () => {
    await app.answerQuestions([true]);
    expect(app.stores.saveStatus.getState().isFailing).toBe(true);
  });

  test('a retry saves every answer once there is space', async () => {
    await app.answerQuestions([true, true]);
    app.storage.isFull = false;
    jest.advanceTimersByTime(RETRY_DELAY_MS);
    await flushWrites();
    const relaunched = await launchStores(app.storage.values);
    expect(relaunched.getProgress().totals.coaching.total).toBe(3);
  });

  test('a reset rejects and changes nothing', async () => {
    const progress = app.getProgress();
    await expect(app.stores.progress.getState().resetProgress()).rejects.toThrow('disk is full');
    expect(app.getProgress()).toBe(progress);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"ite', 'invalid'],
  ['an empty value', '', 'invalid'],
  [
    'a wrong field type',
    JSON.stringify({ version: 1, data: createProgress({ streak: 4 }) }),
    'invalid',
  ],
  ['a newer version', '{"version":2,"data":[]}', 'newerVersion'],
])('with %s in the progress record', (_title, text, reason) => {
  const values = [...planValues, ['progress', text]];

  test(`launch fails as ${reason}`, async () => {
    const { stores } = await launchStores(values);
    expect(stores.launch.getState()).toMatchObject({
      isReady: false,
      readError: { key: 'progress', reason },
    });
  });

  test('launch writes nothing', async () => {
    const { storage } = await launchStores(values);
    expect([...storage.values]).toEqual(values);
  });
});

test('launchWithoutRecord keeps a copy of the invalid value', async () => {
  const { stores, storage } = await launchStores([...planValues, ['progress', '{"ite']]);
  await stores.launch.getState().launchWithoutRecord();
  expect([...storage.values]).toContainEqual([
    expect.stringMatching(/^quarantine\/progress/),
    '{"ite',
  ]);
});

describe('the history', () => {
  test('skips an invalid chunk without overwriting it', async () => {
    const app = await launchStores([...planValues, ['history/0', 'invalid']]);
    await app.playSession(COACHING);
    expect(Object.fromEntries(app.storage.values)).toMatchObject({
      'history/0': 'invalid',
      'history/1': expect.stringContaining('completed'),
    });
  });

  test('takes a session later if its chunk cannot be read', async () => {
    const app = await launchStores();
    app.storage.isUnreadable = true;
    await app.playSession(COACHING);
    app.storage.isUnreadable = false;
    await app.playSession(COACHING);
    expect(app.getHistory()).toHaveLength(2);
  });

  test('starts a new chunk after 200 rows', async () => {
    const app = await launchStores();
    for (let index = 0; index < 20; index += 1) await app.playSession(COACHING);
    expect(JSON.parse(app.storage.values.get('history/1')).data).toHaveLength(1);
  });
});
