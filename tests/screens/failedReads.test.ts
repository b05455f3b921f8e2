import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { buildList, GARDEN_PARTY } from '../support/fixtures';
import { installApp } from '../support/launchApp';
import { getButton, getHeading } from '../support/queries';

const WEEKEND_LIST = buildList([GARDEN_PARTY]);
const USER_DATA = { platters: [GARDEN_PARTY], shoppingLists: [WEEKEND_LIST] };
const READ_STATEMENTS = /^select .* from "(platters|shopping_lists)"/;

describe.each([
  ['My Platters', '/', 'Garden party'],
  ['the Studio with nothing open', '/studio', 'Garden party'],
  ['the list of lists', '/shopping', 'Weekend shop'],
  ['a list', `/shopping/${WEEKEND_LIST.id}`, 'Red grapes'],
])('%s', (_screenName, url, expectedButtonName) => {
  let app;

  beforeEach(async () => {
    app = await installApp(USER_DATA);
    app.database.failStatements(READ_STATEMENTS);
    await app.startApp(url);
  });

  test('shows a loading state while Retry waits for a slow read', async () => {
    app.database.blockStatements(READ_STATEMENTS);

    await pressButton('Retry');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('reports a failed read', () => {
    expect(getHeading('This didn’t load')).toBeOnTheScreen();
  });

  test('loads the content after Retry', async () => {
    app.database.clearFaults();

    await pressButton('Retry');

    expect(getButton(expectedButtonName)).toBeOnTheScreen();
  });
});
