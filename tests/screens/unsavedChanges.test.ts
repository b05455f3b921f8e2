import { screen } from '@testing-library/react-native';

import { openLink, pressButton, pressTab } from '../support/actions';
import { GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { openFruitPicker, typeZoneShare } from '../support/flows';
import { launchApp, launchStudio } from '../support/launchApp';
import { dragDivider } from '../support/nativeEvents';
import { getButton, getHeading, getPlatterNames, getSelectedTabName, getZoneShares } from '../support/queries';
import { WRITE_STATEMENTS } from '../support/sqlFaults';

async function launchWithUnsavedEdit() {
  const app = await launchStudio(GARDEN_PARTY, { platters: [GARDEN_PARTY, OFFICE_LUNCH] });
  await pressButton('Guests: increase');
  return app;
}

describe('the leave guard', () => {
  test.each([
    ['Save', 'Settings'],
    ['Discard', 'Settings'],
    ['Cancel', 'Studio'],
  ])('after a press on Settings, %s ends on the %s tab', async (answer, expectedTabName) => {
    await launchWithUnsavedEdit();
    await pressTab('Settings');

    await pressButton(answer);

    expect(getSelectedTabName()).toBe(expectedTabName);
  });

  test('Save stores the edit', async () => {
    await launchWithUnsavedEdit();
    await pressTab('My Platters');

    await pressButton('Save');

    expect(screen.getByText('11 guests · 2 zones')).toBeOnTheScreen();
  });

  test('Discard reverts the edit', async () => {
    await launchWithUnsavedEdit();
    await pressTab('Settings');

    await pressButton('Discard');
    await pressTab('Studio');

    expect(getButton('Guests: 10')).toBeOnTheScreen();
  });

  test('Cancel keeps the edit', async () => {
    await launchWithUnsavedEdit();
    await pressTab('Shopping');

    await pressButton('Cancel');

    expect(getButton('Guests: 11')).toBeOnTheScreen();
  });

  test('Discard closes a platter that was never stored', async () => {
    await launchApp();
    await pressButton('Start blank');
    await pressButton('Guests: increase');
    await pressTab('My Platters');

    await pressButton('Discard');
    await pressTab('Studio');

    expect(getHeading('What are you serving?')).toBeOnTheScreen();
  });

  test('disables Save for an invalid draft and gives the reason', async () => {
    await launchStudio();
    await typeZoneShare('Kiwi', '30');

    await pressTab('My Platters');

    expect(screen.getByText('Can’t save yet: 10% left to share.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('stays open when its Save fails', async () => {
    const { database } = await launchWithUnsavedEdit();
    await pressTab('My Platters');
    database.failStatements(WRITE_STATEMENTS);

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save. Your changes are still here.')).toBeOnTheScreen();
    expect(getHeading('Save your changes?')).toBeOnTheScreen();
  });

  test('disables Discard while its Save is being written', async () => {
    const { database } = await launchWithUnsavedEdit();
    await pressTab('Fruits');
    database.blockStatements(WRITE_STATEMENTS);

    await pressButton('Save');

    expect(getButton('Discard')).toBeDisabled();
  });

  test('asks before a link opens another platter', async () => {
    await launchWithUnsavedEdit();

    await openLink(`/platter/${OFFICE_LUNCH.id}`);

    expect(screen.getByText('“Garden party” has unsaved changes.')).toBeOnTheScreen();
  });

  test('Discard opens the platter of a link', async () => {
    await launchWithUnsavedEdit();
    await openLink(`/platter/${OFFICE_LUNCH.id}`);

    await pressButton('Discard');

    expect(getButton('Rename Office lunch')).toBeOnTheScreen();
  });

  test('an edit dismisses the "Saved" snackbar, whose action would bypass the guard', async () => {
    await launchStudio();
    await pressButton('Save');

    await pressButton('Guests: increase');

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  test('does not appear after the edit was undone', async () => {
    await launchWithUnsavedEdit();
    await pressButton('Undo');

    await pressTab('My Platters');

    expect(getSelectedTabName()).toBe('My Platters');
  });

  test('does not appear for the fruit picker', async () => {
    await launchWithUnsavedEdit();

    await openFruitPicker('Kiwi');

    expect(getHeading('Choose a fruit')).toBeOnTheScreen();
  });

  test.each([
    ['a sheet', 'Occasion: Brunch', 'Occasion'],
    ['the prep plan', 'Prep plan', 'Prep plan'],
  ])('does not appear for %s', async (_destination, buttonName, expectedHeading) => {
    await launchWithUnsavedEdit();

    await pressButton(buttonName);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describe('after the app is killed', () => {
  test('My Platters offers to continue the unsaved draft', async () => {
    const { restartApp } = await launchWithUnsavedEdit();

    await restartApp();
    await pressButton('Continue');

    expect(getButton('Guests: 11')).toBeOnTheScreen();
  });

  test('an invalid draft that was never stored is recovered', async () => {
    const { restartApp } = await launchApp();
    await pressButton('Start blank');
    await typeZoneShare('Empty zone', '70');

    await restartApp();
    await pressTab('Studio');

    expect(getZoneShares()).toEqual(['Empty zone 70%']);
  });

  test('the result of a divider drag is recovered', async () => {
    const { restartApp } = await launchStudio();
    await pressButton('Kiwi');
    await dragDivider('start', [55]);

    await restartApp();
    await pressTab('Studio');

    expect(getZoneShares()).toEqual(['Red grapes 55%', 'Kiwi 45%']);
  });

  describe('Save in the leave guard for another platter', () => {
    beforeEach(async () => {
      const { restartApp } = await launchWithUnsavedEdit();
      await restartApp();
      await pressButton('Office lunch');
      await pressButton('Save');
    });

    test('opens that platter', () => {
      expect(getButton('Rename Office lunch')).toBeOnTheScreen();
    });

    test('stores the recovered draft', async () => {
      await pressTab('My Platters');

      expect(screen.getByText('11 guests · 2 zones')).toBeOnTheScreen();
    });
  });

  test('canceling the leave guard for a template stores no platter', async () => {
    const { restartApp } = await launchWithUnsavedEdit();
    await restartApp();
    await pressButton('New platter');
    await pressButton('Picnic');

    await pressButton('Cancel');
    await pressButton('Back');

    expect(getPlatterNames()).toEqual(['Garden party', 'Office lunch']);
  });

  test.each(['Save', 'Discard'])('no draft is recovered after %s', async (answer) => {
    const { restartApp } = await launchWithUnsavedEdit();
    await pressTab('My Platters');
    await pressButton(answer);

    await restartApp();
    await pressTab('Studio');

    expect(getHeading('What are you serving?')).toBeOnTheScreen();
  });
});
