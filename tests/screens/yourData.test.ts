import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/backup';

import { pressButton, pressCheckbox, pressTab } from '../support/actions';
import {
  buildList,
  buildPlatter,
  buildPricedShopUnit,
  buildUserData,
  GARDEN_PARTY,
  OFFICE_LUNCH,
  TODAY,
} from '../support/fixtures';
import { eraseAllData, exportBackup, openList, openYourData, pickBackupFile, restoreBackup } from '../support/flows';
import { launchApp, launchStudio } from '../support/launchApp';
import { getButton, getCheckbox, getItemTexts, getPlatterNames, getTexts } from '../support/queries';

const LIST_INSERT_STATEMENT = /^insert into "shopping_lists"/;

const USER_DATA = {
  settings: { defaultGuestCount: 24 },
  shopUnits: [buildPricedShopUnit('grape', 300)],
  platters: [GARDEN_PARTY],
  shoppingLists: [buildList([GARDEN_PARTY])],
};

const BACKUP_TEXT = serializeBackup({
  exportedAt: new Date('2026-11-03T09:30:00').toISOString(),
  ...buildUserData(USER_DATA),
});

function editBackup(changes) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });
}

function launchYourData(userData = {}) {
  return launchApp({ ...userData, url: '/your-data' });
}

describe('export', () => {
  test('shares one JSON file with the date in its name', async () => {
    const { services } = await launchYourData(USER_DATA);

    await exportBackup(services);

    expect(services.sharing.shareFile.mock.calls).toMatchObject([
      [{ fileName: 'Rondelle backup 2026-11-14.json', format: 'json', encoding: 'utf8' }],
    ]);
  });

  test('writes the app id and the format version', async () => {
    const { services } = await launchYourData(USER_DATA);

    const text = await exportBackup(services);

    expect(JSON.parse(text)).toMatchObject({ app: 'rondelle', version: 1 });
  });

  test('then erase and restore recovers a list with its edits and prices', async () => {
    const { services } = await launchApp(USER_DATA);
    await openList();
    await pressButton('Red grapes quantity: increase');
    await pressCheckbox('Kiwi');
    await pressButton('Back');
    await openYourData();
    const text = await exportBackup(services);
    await eraseAllData();
    await openYourData();

    await restoreBackup(services, text);
    await pressButton('Back');
    await openList();

    expect(getItemTexts('Red grapes')).toContain('manual');
    expect(getCheckbox('Kiwi')).toBeChecked();
    expect(screen.getByText('Total $9.00')).toBeOnTheScreen();
    expect(screen.getByText('1 fruit not priced')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const { services } = await launchYourData(USER_DATA);
    services.sharing.shareFile.mockRejectedValue(new Error('Disk full'));

    await pressButton('Export a backup');

    expect(screen.getByText('Couldn’t export the backup.')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  let services;
  let database;

  beforeEach(async () => {
    ({ services, database } = await launchYourData({ platters: [OFFICE_LUNCH], settings: { modifiedAt: null } }));
  });

  test('shows what the file holds', async () => {
    await pickBackupFile(services, BACKUP_TEXT);

    expect(
      screen.getByText(/^It is from Nov 3, 2026, 9:30 AM and holds 1 platter, 1 shopping list and 1 shop size\./),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Restore', ['Garden party', 'Office lunch']],
    ['Cancel', ['Office lunch']],
  ])('after the answer "%s", My Platters has %j', async (answer, expectedNames) => {
    await pickBackupFile(services, BACKUP_TEXT);

    await pressButton(answer);
    await pressButton('Back');

    expect(getPlatterNames()).toEqual(expectedNames);
  });

  test('applies the settings at once', async () => {
    await restoreBackup(services, BACKUP_TEXT);

    await pressButton('Back');
    await pressTab('Settings');

    expect(getButton('Default guests: 24')).toBeOnTheScreen();
  });

  test('a second time says that nothing was newer', async () => {
    await restoreBackup(services, BACKUP_TEXT);

    await restoreBackup(services, BACKUP_TEXT);

    expect(screen.getByText('Restored. Your platters and lists were already up to date.')).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    database.blockStatements(LIST_INSERT_STATEMENT);

    await restoreBackup(services, BACKUP_TEXT);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('says what it restored', async () => {
    await restoreBackup(services, BACKUP_TEXT);

    expect(screen.getByText('Restored 1 platter and 1 shopping list')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    database.failStatements(LIST_INSERT_STATEMENT);

    await restoreBackup(services, BACKUP_TEXT);

    expect(screen.getByText('Couldn’t restore the backup. Nothing was changed.')).toBeOnTheScreen();
  });

  test('after a failed write, Retry restores everything', async () => {
    database.failStatements(LIST_INSERT_STATEMENT);
    await restoreBackup(services, BACKUP_TEXT);
    database.clearFaults();

    await pressButton('Retry');

    expect(screen.getByText('Restored 1 platter and 1 shopping list')).toBeOnTheScreen();
  });

  test('shows nothing when the file picker is canceled', async () => {
    const textsBeforePicking = getTexts(screen.root);

    await pressButton('Restore from a backup');

    expect(getTexts(screen.root)).toEqual(textsBeforePicking);
  });

  test.each([
    ['a truncated file', BACKUP_TEXT.slice(0, 200), 'It is cut short or damaged, or it isn’t a JSON file.'],
    ['another app’s JSON', '{"recipes":[]}', 'It isn’t a Rondelle backup.'],
    [
      'a newer version',
      editBackup({ version: 2 }),
      'It was made by a newer version of Rondelle. Update the app first.',
    ],
    [
      'an invalid record',
      editBackup({ platters: [GARDEN_PARTY, buildPlatter({ guestCount: 501 })] }),
      'There is a problem with the guest count in platter 2.',
    ],
  ])('names the cause for %s', async (_file, text, expectedCause) => {
    await pickBackupFile(services, text);

    expect(screen.getByText(`${expectedCause} Nothing was changed.`)).toBeOnTheScreen();
  });

  test('rejects a file over 20 MB without reading it', async () => {
    const readText = jest.fn();
    services.pickFile.mockResolvedValue({ sizeBytes: 20 * 1024 * 1024 + 1, readText });

    await pressButton('Restore from a backup');

    expect(screen.getByText(/^It is larger than 20 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    services.pickFile.mockResolvedValue({ sizeBytes: 100, readText: () => Promise.reject(new Error('No access')) });

    await pressButton('Restore from a backup');

    expect(screen.getByText(/^The file couldn’t be opened as text\./)).toBeOnTheScreen();
  });
});

test('a restore updates the platter that is open in the Studio', async () => {
  const { services } = await launchStudio();
  const newerPlatter = { ...GARDEN_PARTY, guestCount: 30, modifiedAt: TODAY.toISOString() };
  await openYourData();

  await restoreBackup(services, editBackup({ platters: [newerPlatter] }));
  await pressButton('Back');
  await pressTab('Studio');

  expect(getButton('Guests: 30')).toBeOnTheScreen();
});
