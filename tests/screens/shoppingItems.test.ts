import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { doubleTapButton, enterText, holdButton, pressButton, pressCheckbox, pressRapidly } from '../support/actions';
import { GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { addTextItem, openList, submitName, typeStepperValue } from '../support/flows';
import { launchList } from '../support/launchApp';
import { startScrollOn } from '../support/nativeEvents';
import { getButton, getCheckbox, getItemNames, getItemTexts } from '../support/queries';
import { WRITE_STATEMENTS } from '../support/sqlFaults';
import { flushUpdates } from '../support/timers';

let app;

beforeEach(async () => {
  app = await launchList([GARDEN_PARTY, OFFICE_LUNCH]);
});

describe('checking', () => {
  test('unchecking restores the item’s position', async () => {
    await pressCheckbox('Kiwi');
    expect(getItemNames()).toEqual(['Red grapes', 'Oranges', 'Kiwi']);

    await pressCheckbox('Kiwi');

    expect(getItemNames()).toEqual(['Red grapes', 'Kiwi', 'Oranges']);
  });

  test('a double tap does not check the row that slides under the finger', async () => {
    await pressRapidly([getCheckbox('Red grapes'), getCheckbox('Kiwi')]);

    expect(getCheckbox('Red grapes')).toBeChecked();
    expect(getCheckbox('Kiwi')).not.toBeChecked();
  });

  test('quick taps on two different rows check both', async () => {
    await pressRapidly([getCheckbox('Kiwi'), getCheckbox('Red grapes')], { isAtOnePoint: false });

    expect(screen.getAllByRole('checkbox', { checked: true }).length).toBe(2);
  });

  test('a scroll that starts on a row checks nothing', async () => {
    await startScrollOn(getCheckbox('Kiwi'));

    expect(getCheckbox('Kiwi')).not.toBeChecked();
  });

  test('the remaining count is announced', async () => {
    await pressCheckbox('Kiwi');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 items to go');
  });

  test('the last check shows the finished state', async () => {
    await pressCheckbox('Red grapes');
    await pressCheckbox('Kiwi');
    expect(screen.queryByText('That’s everything')).not.toBeOnTheScreen();

    await pressCheckbox('Oranges');

    expect(screen.getByText('That’s everything')).toBeOnTheScreen();
  });
});

describe('quantity', () => {
  test('a manual item shows the computed quantity', async () => {
    await pressButton('Kiwi quantity: decrease');

    expect(getItemTexts('Kiwi')).toEqual(['Kiwi', 'about 90 g each', '7', 'Garden party', 'manual', 'need 8']);
  });

  test('a manual item can be reset to the computed quantity', async () => {
    await pressButton('Kiwi quantity: decrease');
    await pressButton('Kiwi');

    await pressButton('Reset to 8');
    await pressButton('Close');

    expect(getItemTexts('Kiwi')).toEqual(['Kiwi', 'about 90 g each', '8', 'Garden party']);
  });

  describe('ten rapid presses with slow writes', () => {
    beforeEach(async () => {
      app.database.blockStatements(WRITE_STATEMENTS);
      await pressRapidly(Array(10).fill(getButton('Kiwi quantity: increase')));
    });

    test('add 10 on screen before the writes end', () => {
      expect(getButton('Kiwi quantity: 18')).toBeOnTheScreen();
    });

    test('add 10 to the stored quantity', async () => {
      app.database.clearFaults();
      await flushUpdates();

      await app.restartApp();
      await openList();

      expect(getButton('Kiwi quantity: 18')).toBeOnTheScreen();
    });
  });

  test('a held button repeats', async () => {
    await holdButton('Kiwi quantity: increase', 400);

    expect(getButton('Kiwi quantity: 14')).toBeOnTheScreen();
  });

  test('9,999 can be typed', async () => {
    await typeStepperValue('Kiwi quantity: 8', '9999');

    expect(getButton('Kiwi quantity: 9,999')).toBeOnTheScreen();
  });

  test('9,999 cannot be increased', async () => {
    await typeStepperValue('Kiwi quantity: 8', '9999');

    expect(getButton('Kiwi quantity: increase')).toBeDisabled();
  });

  test('10,000 gets a message that names the range', async () => {
    await typeStepperValue('Kiwi quantity: 8', '10000');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 9,999.');
  });

  test('an item at 0 is struck through', async () => {
    await typeStepperValue('Kiwi quantity: 8', '0');

    expect(screen.getByText('Kiwi')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('an item at 0 does not count as left to buy', async () => {
    await typeStepperValue('Kiwi quantity: 8', '0');

    expect(screen.getByText('2 platters · 2 items to go')).toBeOnTheScreen();
  });
});

describe('a text item', () => {
  test('needs a name', async () => {
    await addTextItem('   ');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name of 1 to 60 characters.');
  });

  test('is added once for a double tap', async () => {
    await pressButton('Add an item');
    await enterText('Name', 'Mint');

    await doubleTapButton('Add');

    expect(getItemNames()).toEqual(['Red grapes', 'Kiwi', 'Oranges', 'Mint']);
  });

  test('can be renamed', async () => {
    await addTextItem('Mint');
    await pressButton('Mint');

    await submitName('Basil');

    expect(getItemNames()).toEqual(['Red grapes', 'Kiwi', 'Oranges', 'Basil']);
  });

  test('can be removed', async () => {
    await addTextItem('Mint');
    await pressButton('Mint');

    await pressButton('Remove');

    expect(getItemNames()).toEqual(['Red grapes', 'Kiwi', 'Oranges']);
  });

  test('keeps its quantity and its check through Recalculate', async () => {
    await addTextItem('Skewers');
    await pressButton('Skewers quantity: increase');
    await pressCheckbox('Skewers');

    await pressButton('Recalculate');

    expect(getItemTexts('Skewers')).toEqual(['Skewers', '2']);
    expect(getCheckbox('Skewers')).toBeChecked();
  });
});
