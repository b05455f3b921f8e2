import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  doubleTapButton,
  enterText,
  holdButton,
  pressButton,
  pressCheckbox,
  pressLastButton,
  pressRadio,
  pressTab,
} from '../support/actions';
import { buildPlatter, GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { deletePlatter, renamePlatter, typeStepperValue } from '../support/flows';
import { launchApp, launchStudio } from '../support/launchApp';
import {
  getButton,
  getCheckbox,
  getHeading,
  getPlatterNames,
  getTextGroup,
  getTexts,
  getZoneShares,
} from '../support/queries';

describe('starting a platter', () => {
  test('with nothing open, the Studio offers a template or a blank platter', async () => {
    await launchApp({ platters: [GARDEN_PARTY], url: '/studio' });

    expect(getButton('From template')).toBeOnTheScreen();
    expect(getButton('Start blank')).toBeOnTheScreen();
  });

  test('with nothing open, the Studio opens a recent platter', async () => {
    await launchApp({ platters: [GARDEN_PARTY, OFFICE_LUNCH], url: '/studio' });

    await pressButton('Office lunch');

    expect(getZoneShares()).toEqual(['Red grapes 40%', 'Oranges 60%']);
  });

  test('"Start blank" opens one empty zone with the defaults from Settings', async () => {
    await launchApp({ settings: { defaultGuestCount: 16, units: 'imperial' } });

    await pressButton('Start blank');

    expect(getZoneShares()).toEqual(['Empty zone 100%']);
    expect(getButton('Rename New platter')).toBeOnTheScreen();
    expect(getButton('Occasion: Other')).toBeOnTheScreen();
    expect(getButton('Guests: 16')).toBeOnTheScreen();
    expect(getButton('Units: Imperial')).toBeOnTheScreen();
  });

  test('a blank platter is not stored before its first Save', async () => {
    await launchApp();
    await pressButton('Start blank');

    await pressTab('My Platters');

    expect(getHeading('No platters yet')).toBeOnTheScreen();
  });

  test('the template picker offers the four occasions', async () => {
    await launchApp({ url: '/templates' });

    const cards = screen.getAllByRole('button', { name: /in season$/ });

    expect(cards.map((card) => getTexts(card)[0])).toEqual(['Brunch', 'Picnic', 'Holiday', 'Wedding']);
  });

  test('a double tap on a template stores one platter at once', async () => {
    await launchApp({ url: '/templates' });

    await doubleTapButton('Picnic');
    await pressTab('My Platters');

    expect(getPlatterNames()).toEqual(['Summer picnic']);
  });
});

describe('guest count', () => {
  test('a typed count updates the quantities', async () => {
    await launchStudio();

    await typeStepperValue('Guests: 10', ' 024 ');

    expect(getButton('Guests: 24')).toBeOnTheScreen();
    expect(screen.getByText('60% · 1,875 g')).toBeOnTheScreen();
    expect(getTextGroup('bunches')).toEqual(['4', 'bunches']);
  });

  test('a count out of range stays as typed, with a message that names the range', async () => {
    await launchStudio();

    await typeStepperValue('Guests: 10', '501');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 500.');
    expect(screen.getByLabelText('From 1 to 500')).toHaveDisplayValue('501');
  });

  test('a held button repeats until it is released', async () => {
    await launchStudio();

    await holdButton('Guests: increase', 400);

    expect(getButton('Guests: 16')).toBeOnTheScreen();
  });

  test('a held button stops at the limit', async () => {
    await launchStudio(buildPlatter({ guestCount: 3 }));

    await holdButton('Guests: decrease', 400);

    expect(getButton('Guests: 1')).toBeOnTheScreen();
    expect(getButton('Guests: decrease')).toBeDisabled();
  });
});

describe('name and units', () => {
  test('a name of 61 characters gets a message and is not shortened', async () => {
    await launchStudio();

    await renamePlatter('a'.repeat(61));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name of 1 to 60 characters.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(61));
  });

  test('closing a sheet asks before it discards typed text', async () => {
    await launchStudio();
    await pressButton('Rename Garden party');
    await enterText('Name', 'Half a name');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a name');
  });

  test('imperial units change the weights and not the purchase units', async () => {
    await launchStudio();

    await pressButton('Units: Metric');
    await pressRadio('Imperial');

    expect(screen.getByText('60% · 1 lb 12 oz')).toBeOnTheScreen();
    expect(getTextGroup('bunches')).toEqual(['2', 'bunches']);
  });
});

describe('Save', () => {
  test('shows the edits on the card in My Platters', async () => {
    await launchStudio();
    await renamePlatter('  Harvest table  ');
    await pressButton('Occasion: Brunch');
    await pressRadio('Holiday');
    await pressButton('Guests: increase');

    await pressButton('Save');
    await pressTab('My Platters');

    expect(getTexts(getButton('Harvest table'))).toEqual(['Harvest table', '11 guests · 2 zones', 'Holiday', 'Today']);
  });

  test('is announced', async () => {
    await launchStudio();

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
  });

  test('offers "Add to shopping list" in its confirmation', async () => {
    await launchStudio();
    await pressButton('Save');
    expect(getTextGroup('Saved')).toEqual(['Saved', 'Add to shopping list']);

    await pressLastButton('Add to shopping list');

    expect(getHeading('Name your list')).toBeOnTheScreen();
  });

  test('stores one platter for a double tap', async () => {
    await launchApp({ url: '/fruit/kiwi' });
    await pressButton('Start a platter with this fruit');

    await doubleTapButton('Save');
    await pressTab('My Platters');

    expect(getPlatterNames()).toEqual(['New platter']);
  });

  test('keeps a star that was set after the platter was opened', async () => {
    await launchStudio();
    await pressTab('My Platters');
    await pressCheckbox('Favorite: Garden party');
    await pressTab('Studio');

    await pressButton('Save');
    await pressTab('My Platters');

    expect(getCheckbox('Favorite: Garden party')).toBeChecked();
  });

  test('runs before "Add to shopping list", so that the list has the edited quantities', async () => {
    await launchStudio();
    await typeStepperValue('Guests: 10', '24');

    await pressButton('Add to shopping list');
    await pressButton('Create list');

    expect(getButton('Red grapes quantity: 4')).toBeOnTheScreen();
  });
});

test('deleting the open platter closes it', async () => {
  await launchStudio();
  await pressTab('My Platters');

  await deletePlatter('Garden party');
  await pressTab('Studio');

  expect(getHeading('What are you serving?')).toBeOnTheScreen();
});
