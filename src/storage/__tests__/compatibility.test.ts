import { createFakePickedFile } from '@/dev/fakes/createFakeFiles';
import backupV1 from '@/test/fixtures/backup-v1.json';
import storageV1 from '@/test/fixtures/storage-v1.json';
import { launchStores } from '@/test/helpers/stores';

import { readBackup } from '../backup';

// The fixtures hold what version 1 wrote. If a test here fails, add a migration as described in
// docs/storage.md, and leave the fixture as it is.

function launchOnRecords(records) {
  return launchStores(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));
}

describe('a launch on version 1 storage', () => {
  const { pendingImport, ...records } = storageV1;

  test.each([
    ['plan', 'plan'],
    ['settings', 'settings'],
    ['entitlement', 'entitlements'],
    ['diagnostics', 'entries'],
  ])('loads the %s record', async (key, stateField) => {
    const { stores } = await launchOnRecords(records);

    expect(stores[key].getState()[stateField]).toMatchObject(records[key].data);
  });

  test('loads the progress record, and abandons its active session', async () => {
    const { data } = records.progress;

    const { getProgress } = await launchOnRecords(records);

    expect(getProgress()).toMatchObject({
      ...data,
      activeSession: null,
      unarchivedSessions: [{ id: data.activeSession.id, state: 'abandoned' }],
    });
  });

  test('appends to the stored history chunk', async () => {
    const { storage, playSession } = await launchOnRecords(records);

    await playSession({ mode: 'daily' });

    const { data } = JSON.parse(storage.values.get('history/0'));
    expect(data).toMatchObject([
      ...records['history/0'].data,
      { mode: 'coaching', state: 'abandoned' },
      { mode: 'daily', state: 'completed' },
    ]);
  });

  test('finishes an interrupted reset', async () => {
    const { getProgress } = await launchOnRecords(storageV1);

    expect(getProgress()).toMatchObject(pendingImport.data.progress);
  });
});

test('readBackup reads a version 1 file', async () => {
  const { exportedAt, plan, progress } = backupV1;

  const backup = await readBackup(createFakePickedFile(JSON.stringify(backupV1)));

  expect(backup).toMatchObject({ exportedAt, plan, progress });
});
