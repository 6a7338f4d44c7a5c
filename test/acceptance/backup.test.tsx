import { screen } from '@testing-library/react-native';
import { buildScenario } from '../../dev/scenarios';
import type { PickedFile } from '../../src/services/types';
import { createFakeServices, createPickedFile, DEFAULT_NOW } from '../fakes';
import type { FakeServices } from '../fakes';
import backupFixture from '../fixtures/format1/backup.json';
import {
  buildEntitlement,
  buildEntry,
  buildFreeUser,
  buildQuickEntries,
  buildSubscriber,
  buildWeights,
  chooseEntryOption,
  findOpenModal,
  getHeading,
  getTextAfter,
  launchOnTab,
  MONDAY,
  pressButton,
  pressButtonTwice,
  pressTab,
  queryControl,
  readEntries,
  readStorage,
  readWeights,
  restartApp,
  RICE_BOWL,
} from '../support';

const BACKUP = { ...backupFixture, settings: { ...backupFixture.settings, language: 'en' } };
const BACKUP_TEXT = JSON.stringify(BACKUP, null, 2);
const USER_OPTIONS = { entries: [buildEntry(RICE_BOWL)], weights: buildWeights({ 3: 90 }) };

const launchOnMe = (): Promise<FakeServices> => launchOnTab('Me', buildSubscriber(USER_OPTIONS));

const createBackupFile = (changes: object): PickedFile =>
  createPickedFile(JSON.stringify({ ...BACKUP, ...changes }));

async function pickFile(services: FakeServices, file: PickedFile | null): Promise<void> {
  services.filePicker.file = file;
  await pressButton('Import a backup');
}

describe('export', () => {
  test('one versioned JSON file is shared, without the entitlement', async () => {
    const { sharing } = await launchOnMe();

    await pressButton('Export a backup');

    expect(sharing.sharedFiles).toMatchObject([{ fileName: 'gramwise-backup-2027-01-12.json' }]);
    const { contents } = sharing.sharedFiles[0];
    expect(JSON.parse(contents)).toMatchObject({ formatVersion: 1, weights: USER_OPTIONS.weights });
    expect(contents).not.toMatch(/entitlement|isPro|expiresAt/);
  });

  test('a failure is reported', async () => {
    const { sharing } = await launchOnMe();
    sharing.shouldFail = true;

    await pressButton('Export a backup');

    expect(screen.getByText('Sharing didn’t work. Please try again.')).toBeOnTheScreen();
  });

  test('the data of an ended subscription moves to a new phone through onboarding', async () => {
    const oldPhone = await launchOnTab('Me', buildScenario('subscription-expired', DEFAULT_NOW));
    await pressButton('Export a backup');
    const newPhone = createFakeServices();
    newPhone.filePicker.file = createPickedFile(oldPhone.sharing.sharedFiles[0].contents);
    await restartApp(newPhone);

    await pressButton('Restore from a backup');
    await pressButton('Import');

    expect(getHeading('Explore')).toBeOnTheScreen();
    expect(readUserValues(newPhone)).toEqual(readUserValues(oldPhone));
  });

  function readUserValues(services: FakeServices): Record<string, unknown> {
    const entries = Object.entries(readStorage(services)).filter(([key]) => key !== 'entitlement');
    return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)]));
  }
});

describe('import', () => {
  test('the confirmation dialog shows what the file holds and what it replaces', async () => {
    await pickFile(await launchOnMe(), createPickedFile(BACKUP_TEXT));

    expect(screen.getByText(/^The backup from \d+ Jan 2027 replaces/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Planned meals, 1 now, 3 in the backup')).toBeOnTheScreen();
    expect(screen.getByLabelText('Favourites, 0 now, 1 in the backup')).toBeOnTheScreen();
  });

  test('Cancel changes nothing', async () => {
    const services = await launchOnMe();
    const storage = readStorage(services);
    await pickFile(services, createPickedFile(BACKUP_TEXT));

    await pressButton('Cancel');

    expect(readStorage(services)).toEqual(storage);
  });

  test('a cancelled file picker shows nothing', async () => {
    await pickFile(await launchOnMe(), null);

    expect(findOpenModal()).toBeUndefined();
  });

  test.each([
    ['as exported', BACKUP_TEXT],
    ['with a byte order mark and CRLF', `\ufeff${BACKUP_TEXT.replace(/\n/g, '\r\n')}`],
    ['with another key order', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).sort()))],
  ])('a file %s replaces the data in one write', async (_form, text) => {
    const services = await launchOnMe();
    await pickFile(services, createPickedFile(text));
    services.keyValueStorage.writtenBatches.length = 0;

    await pressButtonTwice('Import');

    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
    expect(services.keyValueStorage.writtenBatches).toHaveLength(1);
    expect(readWeights(services)).toEqual(BACKUP.weights);
    expect(readEntries(services)).toEqual(BACKUP.planEntries);
  });

  test('an entitlement in the file is ignored', async () => {
    const services = await launchOnTab('Me', buildFreeUser());
    await pickFile(services, createBackupFile({ entitlement: buildEntitlement('2030-01-01') }));

    await pressButton('Import');

    expect(getTextAfter('Status')).toBe('Free version');
  });

  test('a failed write is reported and leaves the stored data unchanged', async () => {
    const services = await launchOnMe();
    const storage = readStorage(services);
    await pickFile(services, createPickedFile(BACKUP_TEXT));
    services.keyValueStorage.faults.failWrites = true;

    await pressButton('Import');

    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
    expect(screen.queryByText('Backup imported')).not.toBeOnTheScreen();
    expect(readStorage(services)).toEqual(storage);
  });

  const failRead = (): Promise<string> => Promise.reject(new Error('Injected readText failure'));

  test.each<[string, PickedFile, RegExp]>([
    ['an empty file', createPickedFile(''), /^It is empty/],
    ['a truncated file', createPickedFile(BACKUP_TEXT.slice(0, 500)), /^It is incomplete/],
    ['foreign JSON', createPickedFile('{"recipes":[]}'), /^It isn’t a Gramwise backup/],
    ['plain text', createPickedFile('Milk, eggs'), /^It isn’t a Gramwise backup/],
    ['a newer version', createBackupFile({ formatVersion: 2 }), /^It comes from a newer version/],
    [
      'a weight of 825 kg',
      createBackupFile({ weights: [{ date: MONDAY, kg: 825 }] }),
      /out of range under “Weights, 11 Jan 2027”/,
    ],
    [
      'seven entries on a day',
      createBackupFile({ planEntries: buildQuickEntries(MONDAY, 7) }),
      /out of range under “Planned meals/,
    ],
    ['an unreadable file', { sizeBytes: 100, readText: failRead }, /^It couldn’t be opened/],
    ['21 MB, unread', { sizeBytes: 21_000_000, readText: failRead }, /^It is too large/],
  ])('%s is rejected with its cause, and changes nothing', async (_fault, file, expectedCause) => {
    const services = await launchOnMe();
    const storage = readStorage(services);

    await pickFile(services, file);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(queryControl('button', 'Import')).not.toBeOnTheScreen();
    expect(readStorage(services)).toEqual(storage);
  });
});

describe('Delete all data', () => {
  test('Cancel changes nothing', async () => {
    const services = await launchOnMe();
    const storage = readStorage(services);
    await pressButton('Delete all data');

    await pressButton('Cancel');

    expect(readStorage(services)).toEqual(storage);
  });

  test('Delete erases the data and returns to onboarding', async () => {
    const services = await launchOnMe();
    await pressButton('Delete all data');

    await pressButton('Delete');

    expect(getHeading('Welcome to Gramwise')).toBeOnTheScreen();
    expect([...readEntries(services), ...readWeights(services)]).toEqual([]);
  });

  test('the copy of an exported backup is deleted too', async () => {
    const { sharing } = await launchOnMe();
    await pressButton('Export a backup');
    await pressButton('Delete all data');

    await pressButton('Delete');

    expect(sharing.sharedFiles).toEqual([]);
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });

  test('the subscription stays', async () => {
    await launchOnMe();
    await pressButton('Delete all data');
    await pressButton('Delete');

    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Explore meals');
    await pressTab('Me');

    expect(getTextAfter('Status')).toBe('Gramwise Pro');
  });

  test('no earlier Undo remains that could restore deleted data', async () => {
    await launchOnTab('Plan', buildSubscriber(USER_OPTIONS));
    await chooseEntryOption(RICE_BOWL, 'Remove');
    await pressTab('Me');
    await pressButton('Delete all data');

    await pressButton('Delete');

    expect(queryControl('button', 'Undo')).not.toBeOnTheScreen();
  });
});
