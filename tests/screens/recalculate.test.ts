import { screen } from '@testing-library/react-native';

import { pressButton, pressCheckbox, pressLastButton, pressTab } from '../support/actions';
import { buildPlatter, GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { removeListPlatter, typeStepperValue } from '../support/flows';
import { launchList } from '../support/launchApp';
import { getButton, getCheckbox, getItemNames, getItemTexts, getTexts } from '../support/queries';

/** The list was made for 10 guests (2 bunches, 8 kiwis), and its platter has since been edited. */
function launchOutdatedList(platterChanges) {
  return launchList([GARDEN_PARTY], { platters: [buildPlatter({ id: GARDEN_PARTY.id, ...platterChanges })] });
}

describe('after its platter is edited and saved, a list', () => {
  beforeEach(async () => {
    await launchList();
    await pressTab('My Platters');
    await pressButton('Garden party');
    await typeStepperValue('Guests: 10', '20');
    await pressButton('Save');
    await pressTab('Shopping');
  });

  test('keeps its quantities', () => {
    expect(getButton('Kiwi quantity: 8')).toBeOnTheScreen();
  });

  test('says that a platter has changed', () => {
    expect(screen.getByText('A platter has changed')).toBeOnTheScreen();
  });
});

test('starring a platter does not mark its list as changed', async () => {
  await launchList();
  await pressTab('My Platters');
  await pressCheckbox('Favorite: Garden party');

  await pressTab('Shopping');

  expect(screen.queryByText('A platter has changed')).not.toBeOnTheScreen();
});

test('the list of lists marks a list whose platter has changed', async () => {
  await launchOutdatedList({ guestCount: 20 });

  await pressButton('Back');

  expect(getTexts(getButton('Weekend shop'))).toContain('A platter has changed');
});

test('without manual items, Recalculate updates the list at once', async () => {
  await launchOutdatedList({ guestCount: 20 });

  await pressLastButton('Recalculate');

  expect(getButton('Kiwi quantity: 15')).toBeOnTheScreen();
  expect(screen.queryByText('A platter has changed')).not.toBeOnTheScreen();
});

describe('with a manual item', () => {
  test.each([
    ['Keep my changes', ['3', 'Garden party', 'manual', 'need 4'], 15],
    ['Reset them', ['4', 'Garden party'], 15],
    ['Cancel', ['3', 'Garden party', 'manual', 'need 2'], 8],
  ])('the answer "%s" decides the quantities', async (answer, expectedGrapeTexts, expectedKiwiCount) => {
    await launchOutdatedList({ guestCount: 20 });
    await pressButton('Red grapes quantity: increase');
    await pressLastButton('Recalculate');

    await pressButton(answer);

    expect(getItemTexts('Red grapes')).toEqual(['Red grapes', '500 g bunches', ...expectedGrapeTexts]);
    expect(getButton(`Kiwi quantity: ${expectedKiwiCount}`)).toBeOnTheScreen();
  });

  test('a kept item stays when its fruit is no longer on a platter', async () => {
    await launchOutdatedList({ sharesByFruitId: { kiwi: 100 } });
    await pressButton('Red grapes quantity: increase');
    await pressLastButton('Recalculate');

    await pressButton('Keep my changes');

    expect(getButton('Red grapes quantity: 3')).toBeOnTheScreen();
    expect(getItemTexts('Red grapes')).toContain('No longer on a platter');
  });
});

describe('a checked item', () => {
  test('stays checked when its quantity does not rise', async () => {
    await launchOutdatedList({ guestCount: 12 });
    await pressCheckbox('Red grapes');

    await pressLastButton('Recalculate');

    expect(getCheckbox('Red grapes')).toBeChecked();
  });

  test('is unchecked and shows the increase when its quantity rises', async () => {
    await launchOutdatedList({ guestCount: 20 });
    await pressCheckbox('Red grapes');

    await pressLastButton('Recalculate');

    expect(getCheckbox('Red grapes')).not.toBeChecked();
    expect(getItemTexts('Red grapes')).toContain('2 more');
  });
});

test('Recalculate keeps the fruit of a deleted platter', async () => {
  await launchList([GARDEN_PARTY, OFFICE_LUNCH], { platters: [OFFICE_LUNCH] });

  await pressButton('Recalculate');

  expect(screen.getByText('The list is up to date')).toBeOnTheScreen();
  expect(getItemTexts('Kiwi')).toEqual(['Kiwi', 'about 90 g each', '8', 'Garden party', 'source removed']);
});

test('removing a deleted platter from the list removes its fruit', async () => {
  await launchList([GARDEN_PARTY, OFFICE_LUNCH], { platters: [OFFICE_LUNCH] });

  await removeListPlatter('Garden party');

  expect(getItemNames()).toEqual(['Red grapes', 'Oranges']);
  expect(screen.queryByText('source removed')).not.toBeOnTheScreen();
});

test('the dialog about manual quantities shows what the edited platter needs', async () => {
  await launchOutdatedList({ guestCount: 20 });
  await pressButton('Kiwi quantity: increase');

  await pressLastButton('Recalculate');

  expect(screen.getByText('Kiwi: yours 9, need 15')).toBeOnTheScreen();
});
