import fc from 'fast-check';

import { createFakePickedFile } from '@/dev/fakes/createFakeFiles';
import sample from '@/test/fixtures/backup-v1.json';
import { NOW } from '@/test/helpers/builders';
import { flushWrites, launchStores } from '@/test/helpers/stores';

import { getBackupFileName, readBackup, serializeBackup } from '../backup';

const sampleText = JSON.stringify(sample);

function readText(text) {
  return readBackup(createFakePickedFile(text));
}

function readSampleWith(overrides) {
  return readText(JSON.stringify({ ...sample, ...overrides }));
}

function reverseKeys(_, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function exportBackup({ stores, getProgress }) {
  return serializeBackup(stores.plan.getState().plan, getProgress(), NOW);
}

test('export then import restores an equal plan and progress on another device', async () => {
  const sessionArbitrary = fc.record({
    mode: fc.constantFrom('coaching', 'daily', 'placement', 'timed'),
    results: fc.array(fc.boolean(), { maxLength: 25, size: 'max' }),
    elapsedDays: fc.nat(3),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(sessionArbitrary, { maxLength: 8 }), async (sessions) => {
      const source = await launchStores();
      for (const { mode, results, elapsedDays } of sessions) {
        await source.playSession({ mode, scope: { type: 'world' } }, results);
        source.clock.advance({ days: elapsedDays });
        source.getQuiz().checkDeadline();
      }

      const target = await launchStores([]);
      await target.stores.progress.getState().replaceData(await readText(exportBackup(source)));
      await flushWrites();
      const relaunched = await launchStores(target.storage.values);

      expect(relaunched.stores.plan.getState().plan).toEqual(source.stores.plan.getState().plan);
      expect(relaunched.getProgress()).toEqual({
        ...source.getProgress(),
        coachingUsage: null,
        activeSession: null,
        unarchivedSessions: [],
        historyChunkIndex: 0,
      });
    }),
    { numRuns: 30 },
  );
});

test('serializeBackup omits the device-only fields', async () => {
  const app = await launchStores();
  await app.playSession({ mode: 'coaching' }, [true]);

  const { progress } = JSON.parse(exportBackup(app));

  expect(Object.keys(app.getProgress()).filter((name) => !(name in progress))).toEqual([
    'coachingUsage',
    'activeSession',
    'unarchivedSessions',
    'historyChunkIndex',
  ]);
});

test('getBackupFileName uses the local date', () => {
  expect(getBackupFileName(new Date(2027, 0, 8, 23, 30))).toBe('terrapin-backup-2027-01-08.json');
});

describe('readBackup', () => {
  test.each([
    ['a byte order mark', `\uFEFF${sampleText}`],
    ['tab indentation', JSON.stringify(sample, null, '\t')],
    ['CRLF line endings', `${JSON.stringify(sample, null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['reversed keys', JSON.stringify(sample, reverseKeys)],
  ])('returns the same backup for a file with %s', async (_title, text) => {
    expect(await readText(text)).toEqual(await readText(sampleText));
  });

  test('orders activity by date', async () => {
    const { progress } = await readText(JSON.stringify(sample, reverseKeys));

    expect(Object.keys(progress.activity)).toEqual(['2027-01-08', '2027-01-09']);
  });

  test('ignores an entitlement, a token and device-only fields in the file', async () => {
    const backup = await readSampleWith({
      entitlement: { isPro: true },
      token: 'token',
      progress: { ...sample.progress, historyChunkIndex: 7 },
    });

    expect(backup).toEqual(await readText(sampleText));
  });

  test('accepts a file of exactly 10 MB', async () => {
    expect(await readText(sampleText.padEnd(10_000_000))).toEqual(await readText(sampleText));
  });

  test('rejects a file over 10 MB without reading it', async () => {
    const file = { sizeBytes: 10_000_001, readText: jest.fn() };

    await expect(readBackup(file)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('rejects a file truncated at any length', async () => {
    for (let length = 0; length < sampleText.length; length += 1) {
      await expect(readText(sampleText.slice(0, length))).rejects.toMatchObject({
        reason: 'truncated',
      });
    }
  });

  test.each([
    ['plain text', 'France,Paris'],
    ['binary data', 'PK\u0003\u0004\uFFFD'],
    ['rich text', '{\\rtf1\\ansi}'],
    ['null', 'null'],
    ['an array', '[]'],
    ["another app's JSON", '{"version":1,"decks":[]}'],
  ])('rejects %s as foreign', async (_title, text) => {
    await expect(readText(text)).rejects.toMatchObject({ reason: 'foreign' });
  });

  test('rejects a newer version before validating its content', async () => {
    await expect(readSampleWith({ version: 99, progress: [] })).rejects.toMatchObject({
      reason: 'newerVersion',
    });
  });

  test.each([
    ['version', { version: '1' }],
    ['plan', { plan: undefined }],
    ['progress', { progress: null }],
    ['plan.dailyMinutes', { plan: { ...sample.plan, dailyMinutes: 7 } }],
    ['plan.targetCountryIds.0', { plan: { ...sample.plan, targetCountryIds: ['ATL'] } }],
    ['progress.items', { progress: { ...sample.progress, items: undefined } }],
  ])('rejects an invalid %s and names it', async (fieldPath, overrides) => {
    await expect(readSampleWith(overrides)).rejects.toMatchObject({ reason: 'invalid', fieldPath });
  });

  const [dailyResult] = sample.progress.dailyResults;
  const [mixUp] = sample.progress.mixUps;

  test.each([
    ['totals.flag', { totals: { flag: { score: 11, total: 10 } } }],
    ['dailyResults.0.total', { dailyResults: [{ ...dailyResult, total: 12 }] }],
    ['dailyResults.0', { dailyResults: [{ ...dailyResult, score: 11 }] }],
    ['mixUps.0', { mixUps: [{ ...mixUp, chosenId: mixUp.countryId }] }],
  ])('rejects an impossible value in progress.%s', async (fieldPath, overrides) => {
    await expect(
      readSampleWith({ progress: { ...sample.progress, ...overrides } }),
    ).rejects.toMatchObject({ reason: 'invalid', fieldPath: `progress.${fieldPath}` });
  });
});
