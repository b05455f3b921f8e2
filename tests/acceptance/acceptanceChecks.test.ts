import { screen } from '@testing-library/react-native';

import { bundledCatalog } from '@/catalog/bundledCatalog';
import { LIGHT_COLORS } from '@/theme/tokens';

import { pressButton, pressCheckbox, pressTab } from '../support/actions';
import { buildCatalog, buildPlatter, GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { deletePlatter, openList, submitName, typeStepperValue, typeZoneShare } from '../support/flows';
import { launchApp, launchList, launchStudio } from '../support/launchApp';
import { revealAllRows, swipePlatterCard } from '../support/nativeEvents';
import {
  getButton,
  getCheckbox,
  getFruitNames,
  getHeading,
  getItemNames,
  getItemTexts,
  getPlatterNames,
  getSelectedTabName,
  getTextGroup,
  getZoneShares,
  queryButton,
} from '../support/queries';

test('1. Empty start: a fresh install offers "Start blank" and "From template"', async () => {
  await launchApp();

  expect(getSelectedTabName()).toBe('My Platters');
  expect(getHeading('No platters yet')).toBeOnTheScreen();
  expect(getButton('Start blank')).toBeEnabled();
  expect(getButton('From template')).toBeEnabled();
});

test('2. Template creation: the platter has a copy of the template’s zones and the defaults from Settings', async () => {
  const templatesJson = JSON.stringify(bundledCatalog.templates);
  await launchApp();
  await pressTab('Settings');
  await typeStepperValue('Default guests: 10', '24');
  await pressTab('My Platters');

  await pressButton('From template');
  await pressButton('Wedding');

  expect(getSelectedTabName()).toBe('Studio');
  expect(getButton('Guests: 24')).toBeOnTheScreen();
  expect(getButton('Units: Metric')).toBeOnTheScreen();
  expect(getZoneShares()).toEqual([
    'Figs 14%',
    'Honeydew 12%',
    'Dragon fruit 14%',
    'Blackberries 10%',
    'Strawberries 14%',
    'Green grapes 12%',
    'Raspberries 12%',
    'Mango 12%',
  ]);

  await pressButton('Split evenly');
  await pressButton('Save');

  expect(JSON.stringify(bundledCatalog.templates)).toBe(templatesJson);
});

test('3. Portion math: 10 guests at 100 g with a 50% yield need 2,000 g in 8 units of 250 g', async () => {
  const catalog = buildCatalog({ mango: { portionGPerGuest: 100, yieldPct: 50, unitWeightG: 250 } });

  await launchStudio(buildPlatter({ guestCount: 10, sharesByFruitId: { mango: 100 } }), { services: { catalog } });

  expect(screen.getByText('100% · 2,000 g')).toBeOnTheScreen();
  expect(getTextGroup('mangoes')).toEqual(['8', 'mangoes']);
});

test('4. Share validation: a total of 90% blocks Save until Balance', async () => {
  const { restartApp } = await launchStudio(buildPlatter({ sharesByFruitId: { grape: 60, kiwi: 40 } }));
  await typeZoneShare('Kiwi', '30');

  await pressButton('Save');

  expect(getButton('Save')).toBeDisabled();
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  expect(screen.getByText('90%')).toHaveStyle({ color: LIGHT_COLORS.danger });

  await pressButton('Balance');
  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await restartApp();
  await pressButton('Garden party');

  expect(getZoneShares()).toEqual(['Red grapes 65%', 'Kiwi 35%']);
});

test('5. Season filter: only fruit that is in season this month appears', async () => {
  await launchApp({ today: new Date('2026-11-14T12:00:00') });
  await pressTab('Fruits');

  await pressCheckbox('In season now');
  await revealAllRows(getButton('Physalis'), getFruitNames);

  expect(screen.getByText('24 fruits · November in North America')).toBeOnTheScreen();
  expect(getFruitNames()).toEqual([
    'Physalis',
    'Oranges',
    'Clementines',
    'Grapefruit',
    'Pomelo',
    'Kumquats',
    'Limes',
    'Pineapple',
    'Papaya',
    'Bananas',
    'Star fruit',
    'Coconut',
    'Red apples',
    'Green apples',
    'Pears',
    'Asian pears',
    'Red grapes',
    'Green grapes',
    'Black grapes',
    'Kiwi',
    'Golden kiwi',
    'Pomegranate',
    'Persimmons',
    'Medjool dates',
  ]);
});

test('6. Swap: a suggestion replaces an out-of-season fruit at the same share', async () => {
  await launchStudio(buildPlatter({ sharesByFruitId: { cherry: 30, kiwi: 70 } }));
  expect(screen.getByTestId('season-badge')).toBeOnTheScreen();

  await pressButton('Swap Cherries');
  await pressButton('Oranges');

  expect(getZoneShares()).toEqual(['Oranges 30%', 'Kiwi 70%']);
  expect(screen.queryByTestId('season-badge')).not.toBeOnTheScreen();
  expect(queryButton(/^Swap/)).not.toBeOnTheScreen();
});

test('7. Consolidation: the grapes of two platters are one item with both sources', async () => {
  await launchApp({ platters: [GARDEN_PARTY, OFFICE_LUNCH] });
  await pressTab('Shopping');

  await pressButton('Choose platters');
  await pressCheckbox('Garden party');
  await pressCheckbox('Office lunch');
  await pressButton('Continue with 2 platters');
  await submitName('Saturday market', 'Create list');

  expect(getHeading('Saturday market')).toBeOnTheScreen();
  expect(getItemNames()).toEqual(['Red grapes', 'Kiwi', 'Oranges']);
  // 781 g and 208 g fit in 2 bunches; rounding each platter first would give 3.
  expect(getItemTexts('Red grapes')).toEqual(['Red grapes', '500 g bunches', '2', 'Garden party, Office lunch']);
});

test('8. Adjust and check: a manual quantity and a check survive a restart', async () => {
  function expectAdjustedAndCheckedGrapes() {
    expect(getButton('Red grapes quantity: 3')).toBeOnTheScreen();
    expect(getItemTexts('Red grapes')).toContain('manual');
    expect(getCheckbox('Red grapes')).toBeChecked();
    expect(getItemNames()).toEqual(['Kiwi', 'Red grapes']);
  }
  const { restartApp } = await launchList();
  expect(getButton('Red grapes quantity: 2')).toBeOnTheScreen();
  expect(getItemNames()).toEqual(['Red grapes', 'Kiwi']);

  await pressButton('Red grapes quantity: increase');
  await pressCheckbox('Red grapes');

  expectAdjustedAndCheckedGrapes();

  await restartApp();
  await openList();

  expectAdjustedAndCheckedGrapes();
});

test('9. Duplicate and favorite: starring the original does not star its copy', async () => {
  await launchApp({ platters: [GARDEN_PARTY] });

  await swipePlatterCard('Garden party');
  await pressButton('Duplicate');
  await pressCheckbox('Favorite: Garden party');

  expect(getPlatterNames()).toEqual(['Garden party copy', 'Garden party']);
  expect(getCheckbox('Favorite: Garden party copy')).not.toBeChecked();

  await pressCheckbox('Favorites');

  expect(getPlatterNames()).toEqual(['Garden party']);
});

test('10. Offline refresh: the app keeps working with built-in season data', async () => {
  const { services } = await launchStudio();
  services.isOnline.mockResolvedValue(false);
  await pressTab('Settings');

  await pressButton('Refresh season data');

  expect(screen.getByText('Using built-in season data')).toBeOnTheScreen();
  expect(screen.getByText('You were offline at the last try')).toBeOnTheScreen();
  expect(services.seasonSource.fetch).not.toHaveBeenCalled();

  await pressTab('Studio');
  await pressButton('Guests: increase');

  expect(getButton('Guests: 11')).toBeOnTheScreen();
});

test('11. Delete: the list items of a deleted platter remain, marked "source removed"', async () => {
  await launchList();
  await pressTab('My Platters');

  await deletePlatter('Garden party');

  expect(getHeading('No platters yet')).toBeOnTheScreen();

  await pressTab('Shopping');

  expect(getItemTexts('Red grapes')).toEqual(['Red grapes', '500 g bunches', '2', 'Garden party', 'source removed']);
  expect(getItemTexts('Kiwi')).toEqual(['Kiwi', 'about 90 g each', '8', 'Garden party', 'source removed']);
});
