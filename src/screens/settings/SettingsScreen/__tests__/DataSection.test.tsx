import { screen } from '@testing-library/react-native';

import { createFakePickedFile } from '@/dev/fakes/createFakeFiles';
import { EMPTY_PROGRESS } from '@/src/features/progress/emptyProgress';
import { entitlementRecord, planRecord, progressRecord } from '@/src/storage/records';
import sample from '@/test/fixtures/backup-v1.json';
import { createItem, createPlan, createProgress } from '@/test/helpers/builders';
import { PHONE_WINDOW, setWindow } from '@/test/helpers/device';
import { openTab, pressButton } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

const DEVICE_PROGRESS = {
  items: [createItem('FRA')],
  streak: { currentStreak: 4, bestStreak: 9, lastActiveDate: '2027-01-07' },
};
const sampleText = JSON.stringify(sample);

async function openSettings(options = {}) {
  const app = await renderApp({ progress: DEVICE_PROGRESS, ...options });
  await openTab('Settings');
  return app;
}

async function pickFile(file = createFakePickedFile(sampleText)) {
  const app = await openSettings();
  app.services.files.pickedFile = file;
  await pressButton(/Import backup/);
  return app;
}

async function expectUnchangedData({ readRecord }) {
  expect(await readRecord(planRecord)).toEqual(createPlan());
  expect(await readRecord(progressRecord)).toEqual(createProgress(DEVICE_PROGRESS));
}

describe('Export backup', () => {
  test("shares a subscriber's plan and progress, and nothing else", async () => {
    const { services } = await openSettings({ isPro: true });

    await pressButton(/Export backup/);

    expect(services.files.sharedFiles.map((file) => JSON.parse(file.text))).toEqual([
      {
        format: 'terrapin-backup',
        version: 1,
        exportedAt: services.clock.getNow().toISOString(),
        plan: createPlan(),
        progress: expect.objectContaining({ streak: DEVICE_PROGRESS.streak }),
      },
    ]);
  });

  test('reports a file that cannot be written', async () => {
    const { services } = await openSettings();
    services.files.isFull = true;

    await pressButton(/Export backup/);

    expect(await screen.findByText(/Couldn't export the backup/)).toBeOnTheScreen();
  });
});

describe('Import backup', () => {
  test("previews the backup beside the device's data", async () => {
    await pickFile();

    const rows = await screen.findAllByLabelText(/in the backup$/);

    expect(rows.map((row) => row.props['aria-label'])).toEqual([
      'Plan: The whole world now, Trip to 2 countries in the backup',
      'Countries started: 1 now, 4 in the backup',
      'Countries mastered: 0 now, 0 in the backup',
      'Answers: 0 now, 6 in the backup',
      'Best streak: 9 now, 2 in the backup',
    ]);
  });

  test('writes the preview as sentences when text is large', async () => {
    await pickFile();

    setWindow({ ...PHONE_WINDOW, fontScale: 2 });

    expect(await screen.findByText('Best streak: 9 now, 2 in the backup')).toBeOnTheScreen();
  });

  test('replaces the plan and progress once confirmed', async () => {
    const { readRecord } = await pickFile();

    await pressButton('Replace and import');

    expect(await screen.findByText('Backup imported')).toBeOnTheScreen();
    expect(await readRecord(planRecord)).toMatchObject(sample.plan);
    expect(await readRecord(progressRecord)).toEqual({ ...EMPTY_PROGRESS, ...sample.progress });
  });

  test('changes nothing when the preview is canceled', async () => {
    const app = await pickFile();

    await pressButton('Cancel');

    await expectUnchangedData(app);
  });

  test('opens no dialog when the picker is canceled', async () => {
    await pickFile(null);

    expect(screen.queryByRole('heading', { name: /import/i })).toBeNull();
  });

  test.each([
    ['a truncated', createFakePickedFile(sampleText.slice(0, 500)), /cut off/],
    ['a foreign', createFakePickedFile('{"decks":[]}'), /isn't a Terrapin backup/],
    ['a newer', createFakePickedFile(JSON.stringify({ ...sample, version: 99 })), /newer version/],
    ['an oversized', createFakePickedFile(sampleText.padEnd(10_000_001)), /over 10 MB/],
    ['an invalid', createFakePickedFile(sampleText.replace('trip', 'tour')), /\(plan\.goal\)/],
    ['an unreadable', { sizeBytes: 1, readText: () => Promise.reject(new Error()) }, /be opened/],
  ])('rejects %s file with its cause', async (_title, file, expectedMessage) => {
    const app = await pickFile(file);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    await expectUnchangedData(app);
  });

  test('reports a full disk and changes nothing', async () => {
    const app = await pickFile();
    app.services.keyValueStorage.isFull = true;

    await pressButton('Replace and import');
    app.services.keyValueStorage.isFull = false;

    expect(await screen.findByText(/Couldn't save the backup/)).toBeOnTheScreen();
    await expectUnchangedData(app);
  });
});

describe('Reset progress', () => {
  async function openResetDialog(options = {}) {
    const app = await openSettings(options);
    await pressButton('Reset progress');
    return app;
  }

  async function resetOnFullDisk() {
    const app = await openResetDialog();
    app.services.keyValueStorage.isFull = true;
    await pressButton('Reset');
    app.services.keyValueStorage.isFull = false;
    return app;
  }

  test('clears the progress once confirmed', async () => {
    const { readRecord } = await openResetDialog();

    await pressButton('Reset');

    expect(await readRecord(progressRecord)).toEqual(EMPTY_PROGRESS);
  });

  test('shows a streak of 0 on Home', async () => {
    await openResetDialog();

    await pressButton('Reset');
    await openTab('Home');

    expect(await screen.findByLabelText('0-day streak')).toBeOnTheScreen();
  });

  test('keeps the Plan and the Entitlement', async () => {
    const { readRecord } = await openResetDialog({ isPro: true });

    await pressButton('Reset');
    await screen.findByText(/Progress reset/);

    expect(await readRecord(planRecord)).toEqual(createPlan());
    expect(await readRecord(entitlementRecord)).toMatchObject({ store: { isPro: true } });
  });

  test('changes nothing when canceled', async () => {
    const app = await openResetDialog();

    await pressButton('Cancel');

    await expectUnchangedData(app);
  });

  test('reports a full disk and changes nothing', async () => {
    const app = await resetOnFullDisk();

    expect(await screen.findByText(/Couldn't reset your progress/)).toBeOnTheScreen();
    await expectUnchangedData(app);
  });

  test('can be retried after a failure', async () => {
    const { readRecord } = await resetOnFullDisk();

    await pressButton('Reset');

    expect(await readRecord(progressRecord)).toEqual(EMPTY_PROGRESS);
  });
});
