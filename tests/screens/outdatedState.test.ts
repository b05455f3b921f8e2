import { screen } from '@testing-library/react-native';

import { openLink, pressButton, pressCheckbox, pressTab } from '../support/actions';
import { buildList, GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { chooseMenuItem, eraseAllData, exportBackup, openYourData, restoreBackup } from '../support/flows';
import { launchApp, launchList, launchStudio } from '../support/launchApp';
import { getButton, getHeading, queryButton } from '../support/queries';
import { WRITE_STATEMENTS } from '../support/sqlFaults';

describe('Retry', () => {
  async function failErase() {
    const app = await launchApp({ platters: [GARDEN_PARTY] });
    await openYourData();
    app.database.failStatements(WRITE_STATEMENTS);
    await eraseAllData();
  }

  test('is offered when an erase fails', async () => {
    await failErase();

    expect(getButton('Retry')).toBeOnTheScreen();
  });

  test('is withdrawn when its confirmation is canceled', async () => {
    await failErase();

    await pressButton('Cancel');

    expect(queryButton('Retry')).toBeNull();
  });

  test('is withdrawn when the user leaves its screen', async () => {
    const app = await launchStudio(GARDEN_PARTY, { shoppingLists: [buildList([OFFICE_LUNCH])] });
    await pressButton('Add to shopping list');
    app.database.failStatements(WRITE_STATEMENTS);
    await pressButton('Weekend shop');

    await pressButton('Back');

    expect(queryButton('Retry')).toBeNull();
  });
});

test('a filter that was used before a save never opens the earlier design', async () => {
  const app = await launchApp({ platters: [GARDEN_PARTY, OFFICE_LUNCH] });
  await pressCheckbox('Brunch');
  await pressCheckbox('All');
  await pressButton('Garden party');
  await pressButton('Guests: increase');
  await pressButton('Save');
  await pressTab('My Platters');
  await pressButton('Office lunch');
  await pressTab('My Platters');
  app.database.blockStatements(/^select/);

  await pressCheckbox('Brunch');
  await pressButton('Garden party');

  expect(getButton('Guests: 11')).toBeOnTheScreen();
});

test('erasing all data ends the selection of platters', async () => {
  await launchApp({ platters: [GARDEN_PARTY] });
  await pressButton('Select');
  await openYourData();

  await eraseAllData();

  expect(getHeading('My Platters')).toBeOnTheScreen();
});

test('a committed restore is confirmed although the open platter cannot be read again', async () => {
  const app = await launchStudio();
  await openYourData();
  const backupText = await exportBackup(app.services);
  app.database.failStatements(/^select .* from "zones"/);

  await restoreBackup(app.services, backupText);

  expect(screen.getByText(/^Restored/)).toBeOnTheScreen();
});

test('a dialog does not cover the screen that a link opens', async () => {
  await launchList();
  await chooseMenuItem('Weekend shop', 'Delete list');

  await openLink('/fruit/fig');

  expect(getHeading('Figs')).toBeOnTheScreen();
});
