import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressCheckbox, pressRadio, pressRapidly, pressTab } from '../support/actions';
import { GARDEN_PARTY } from '../support/fixtures';
import {
  addTextItem,
  chooseMenuItem,
  deletePlatter,
  eraseAllData,
  submitName,
  typeStepperValue,
} from '../support/flows';
import { launchApp, launchList, launchStudio } from '../support/launchApp';
import {
  getButton,
  getCheckbox,
  getHeading,
  getItemNames,
  getItemTexts,
  getPlatterNames,
  getTexts,
} from '../support/queries';
import { WRITE_STATEMENTS } from '../support/sqlFaults';
import { advanceTime, flushUpdates } from '../support/timers';

const FAILURE_TEXT = 'That didn’t work, and nothing was changed.';

let app;

function failWrites() {
  app.database.failStatements(WRITE_STATEMENTS);
}

async function retryWithoutFault() {
  app.database.clearFaults();
  await pressButton('Retry');
}

describe('in the Studio', () => {
  beforeEach(async () => {
    app = await launchStudio();
    await pressButton('Guests: increase');
    failWrites();
    await pressButton('Save');
  });

  test('a failed Save is reported', () => {
    expect(screen.getByText('Couldn’t save. Your changes are still here.')).toBeOnTheScreen();
  });

  test('the edit stays on screen', () => {
    expect(getButton('Guests: 11')).toBeOnTheScreen();
  });

  test('the edit stays unsaved', async () => {
    await pressTab('My Platters');

    expect(getHeading('Save your changes?')).toBeOnTheScreen();
  });

  test('Retry saves the draft with the edits made since the failure', async () => {
    await pressButton('Guests: increase');

    await retryWithoutFault();
    await pressTab('My Platters');

    expect(screen.getByText('12 guests · 2 zones')).toBeOnTheScreen();
  });
});

describe('in My Platters', () => {
  beforeEach(async () => {
    app = await launchApp({ platters: [GARDEN_PARTY] });
    failWrites();
  });

  async function createList() {
    await chooseMenuItem('Garden party', 'Add to shopping list');
    await submitName('Saturday market', 'Create list');
  }

  async function chooseTemplate() {
    await pressButton('New platter');
    await pressButton('Picnic');
  }

  test.each([
    ['Duplicate', () => chooseMenuItem('Garden party', 'Duplicate')],
    ['Delete', () => deletePlatter('Garden party')],
    ['template', chooseTemplate],
    ['star', () => pressCheckbox('Favorite: Garden party')],
    ['"Create list"', createList],
  ])('a failed %s is reported', async (_action, performAction) => {
    await performAction();

    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['Duplicate', () => chooseMenuItem('Garden party', 'Duplicate'), ['Garden party copy', 'Garden party']],
    ['Delete', () => deletePlatter('Garden party'), []],
  ])('Retry completes a failed %s', async (_action, performAction, expectedNames) => {
    await performAction();

    await retryWithoutFault();

    expect(getHeading('My Platters')).toBeOnTheScreen();
    expect(getPlatterNames()).toEqual(expectedNames);
  });

  test('Retry opens the platter of a failed template', async () => {
    await chooseTemplate();

    await retryWithoutFault();

    expect(getButton('Rename Summer picnic')).toBeOnTheScreen();
  });

  test('a failed star does not show', async () => {
    await pressCheckbox('Favorite: Garden party');

    expect(getCheckbox('Favorite: Garden party')).not.toBeChecked();
  });

  test('the report stays until it is dismissed', async () => {
    await pressCheckbox('Favorite: Garden party');
    await advanceTime(60_000);

    await pressButton('Dismiss');

    expect(screen.queryByText(FAILURE_TEXT)).not.toBeOnTheScreen();
  });

  test('a failed "Create list" keeps the typed name', async () => {
    await createList();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Saturday market');
  });

  test('repeating a failed action removes its report, so that Retry cannot run it twice', async () => {
    await createList();
    app.database.clearFaults();

    await pressButton('Create list');

    expect(getHeading('Saturday market')).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_TEXT)).not.toBeOnTheScreen();
  });
});

describe('in a shopping list', () => {
  beforeEach(async () => {
    app = await launchList();
    failWrites();
  });

  async function saveKiwiPrice() {
    await pressButton('Kiwi');
    await pressButton('My shop’s size and price');
    await enterText('Price each (USD)', '0.79');
    await pressButton('Save');
  }

  test.each([
    ['check', () => pressCheckbox('Red grapes')],
    ['text item', () => addTextItem('Bamboo skewers')],
    ['price', saveKiwiPrice],
    ['Recalculate', () => pressButton('Recalculate')],
  ])('a failed %s is reported', async (_action, performAction) => {
    await performAction();

    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  });

  test('a check shows before its write ends', async () => {
    app.database.blockStatements(WRITE_STATEMENTS);

    await pressCheckbox('Red grapes');

    expect(getItemNames()).toEqual(['Kiwi', 'Red grapes']);
  });

  test('a pending check rolls back', async () => {
    app.database.blockStatements(WRITE_STATEMENTS);
    await pressCheckbox('Red grapes');

    app.database.unblockStatements();
    await flushUpdates();

    expect(getItemNames()).toEqual(['Red grapes', 'Kiwi']);
  });

  test('several pending steps all roll back', async () => {
    app.database.blockStatements(WRITE_STATEMENTS);
    await pressRapidly(Array(3).fill(getButton('Kiwi quantity: increase')));

    app.database.unblockStatements();
    await flushUpdates();

    expect(getItemTexts('Kiwi')).toEqual(['Kiwi', 'about 90 g each', '8', 'Garden party']);
  });

  test('Retry applies the typed quantity', async () => {
    await typeStepperValue('Kiwi quantity: 8', '30');

    await retryWithoutFault();

    expect(getButton('Kiwi quantity: 30')).toBeOnTheScreen();
  });

  test('a failed text item keeps the typed name', async () => {
    await addTextItem('Bamboo skewers');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bamboo skewers');
  });

  test('a failed price keeps the typed amount', async () => {
    await saveKiwiPrice();

    expect(screen.getByLabelText('Price each (USD)')).toHaveDisplayValue('0.79');
  });
});

describe('in Settings', () => {
  beforeEach(async () => {
    app = await launchApp({ platters: [GARDEN_PARTY], url: '/settings' });
  });

  async function failAppearanceWrite() {
    app.services.keyValueStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Appearance');
    await pressRadio('Dark');
  }

  test('a failed change is reported', async () => {
    failWrites();

    await pressRadio('Imperial');

    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  });

  test('a failed change rolls back', async () => {
    failWrites();

    await pressRadio('Imperial');

    expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });

  test('an erase that fails at its commit keeps the data', async () => {
    app.database.failStatements(/^commit/);
    await pressButton('Your data');

    await eraseAllData();
    await app.restartApp();

    expect(getPlatterNames()).toEqual(['Garden party']);
  });

  test('a preference that cannot be stored is reported', async () => {
    await failAppearanceWrite();

    expect(screen.getByText(/^Your last change may be lost if the app closes\./)).toBeOnTheScreen();
  });

  test('Retry stores a preference whose write failed', async () => {
    await failAppearanceWrite();

    await pressButton('Retry');
    await app.restartApp();
    await pressTab('Settings');

    expect(getTexts(getButton('Appearance'))).toEqual(['Appearance', 'Dark']);
  });
});
