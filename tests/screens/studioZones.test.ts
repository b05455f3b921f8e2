import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, pressLastButton, pressTab } from '../support/actions';
import { buildPlatter, GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { typeStepperValue, typeZoneShare } from '../support/flows';
import { launchStudio } from '../support/launchApp';
import { dragDivider, performAccessibilityAction } from '../support/nativeEvents';
import { getButton, getTextGroup, getZoneLabels, getZoneShares } from '../support/queries';

const THREE_ZONE_PLATTER = buildPlatter({ sharesByFruitId: { grape: 40, kiwi: 30, orange: 30 } });

describe('shares', () => {
  test('the zone panel labels the edible weight, the purchase weight and the units', async () => {
    await launchStudio();

    await pressButton('Kiwi');

    expect(getTextGroup('on the platter', 6)).toEqual([
      '500 g',
      'on the platter',
      '658 g',
      'before cutting',
      '8 kiwis',
      'to buy',
    ]);
  });

  test('a step changes only that zone', async () => {
    await launchStudio();
    await pressButton('Kiwi');

    await pressButton('Zone share: increase');

    expect(getZoneShares()).toEqual(['Red grapes 60%', 'Kiwi 41%']);
  });

  test('a step announces the new total', async () => {
    await launchStudio();
    await pressButton('Kiwi');

    await pressButton('Zone share: increase');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Total 101%');
  });

  test('a typed share under 5 gets a message that names the range', async () => {
    await launchStudio();
    await pressButton('Kiwi');

    await typeStepperValue('Zone share: 40%', '4');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 5 to 100.');
  });

  test('a total over 100% disables Save and says why', async () => {
    await launchStudio();

    await typeZoneShare('Kiwi', '60');

    expect(screen.getByText('20% too much')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('"Split evenly" gives the zones equal shares', async () => {
    await launchStudio(THREE_ZONE_PLATTER);

    await pressButton('Split evenly');

    expect(getZoneShares()).toEqual(['Red grapes 34%', 'Kiwi 33%', 'Oranges 33%']);
  });

  test('a fruit in two zones shows its combined quantity in the first row', async () => {
    const zones = [
      { id: 'first', fruitId: 'grape', sharePct: 15 },
      { id: 'second', fruitId: 'kiwi', sharePct: 70 },
      { id: 'third', fruitId: 'grape', sharePct: 15 },
    ];

    await launchStudio(buildPlatter({ zones }));

    expect(getZoneLabels()).toEqual([
      'Red grapes · 15% · 391 g · In season',
      'Kiwi · 70% · 1,151 g · In season',
      'Red grapes · 15% · counted above · In season',
    ]);
    expect(getTextGroup('bunch')).toEqual(['1', 'bunch']);
  });
});

describe('adding and removing zones', () => {
  test('"Add zone" adds an empty zone', async () => {
    await launchStudio();

    await pressLastButton('Add zone');

    expect(getZoneShares()).toEqual(['Red grapes 40%', 'Kiwi 27%', 'Empty zone 33%']);
  });

  test('an empty zone disables Save and says why', async () => {
    await launchStudio();

    await pressLastButton('Add zone');

    expect(screen.getByText('A zone needs fruit')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('"Add zone" is disabled at 12 zones', async () => {
    const zones = Array.from({ length: 12 }, (_, index) => ({
      id: `zone-${index}`,
      fruitId: 'kiwi',
      sharePct: index === 0 ? 12 : 8,
    }));

    await launchStudio(buildPlatter({ zones }));

    expect(screen.getByText('12 of 12 zones')).toBeOnTheScreen();
    screen.getAllByRole('button', { name: 'Add zone' }).forEach((button) => expect(button).toBeDisabled());
  });

  test('removing a zone leaves its share unallocated', async () => {
    await launchStudio(THREE_ZONE_PLATTER);
    await pressButton('Kiwi');

    await pressButton('Remove zone');

    expect(getZoneShares()).toEqual(['Red grapes 40%', 'Oranges 30%']);
    expect(screen.getByText('30% left to share')).toBeOnTheScreen();
  });

  test('the only zone cannot be removed', async () => {
    await launchStudio(buildPlatter({ sharesByFruitId: { kiwi: 100 } }));

    await pressButton('Kiwi');

    expect(getButton('Remove zone')).toBeDisabled();
  });
});

test('the order of dragged rows is saved', async () => {
  const { restartApp } = await launchStudio(THREE_ZONE_PLATTER);

  fireEvent(getButton('Red grapes'), 'reorder', { from: 0, to: 2 });
  await pressButton('Save');
  await restartApp();
  await pressButton('Garden party');

  expect(getZoneShares()).toEqual(['Kiwi 30%', 'Oranges 30%', 'Red grapes 40%']);
});

describe('dragging a divider', () => {
  beforeEach(async () => {
    await launchStudio(THREE_ZONE_PLATTER);
    await pressButton('Kiwi');
  });

  test('the start divider moves share from the previous zone', async () => {
    await dragDivider('start', [32]);

    expect(getZoneShares()).toEqual(['Red grapes 32%', 'Kiwi 38%', 'Oranges 30%']);
  });

  test('the end divider leaves the next zone at least 5%', async () => {
    await dragDivider('end', [80, 99]);

    expect(getZoneShares()).toEqual(['Red grapes 40%', 'Kiwi 55%', 'Oranges 5%']);
  });

  test('each drag is one undo step', async () => {
    await dragDivider('end', [72, 75]);
    await dragDivider('end', [78, 81, 85]);

    await pressButton('Undo');

    expect(getZoneShares()).toEqual(['Red grapes 40%', 'Kiwi 35%', 'Oranges 25%']);
  });
});

describe('Undo', () => {
  test('reverts only the last edit', async () => {
    await launchStudio();
    await pressButton('Guests: increase');
    await pressButton('Split evenly');

    await pressButton('Undo');

    expect(getZoneShares()).toEqual(['Red grapes 60%', 'Kiwi 40%']);
    expect(getButton('Guests: 11')).toBeOnTheScreen();
  });

  test('is disabled after another platter opens', async () => {
    await launchStudio(GARDEN_PARTY, { platters: [GARDEN_PARTY, OFFICE_LUNCH] });
    await pressButton('Split evenly');
    await pressButton('Save');
    await pressTab('My Platters');

    await pressButton('Office lunch');

    expect(getButton('Undo')).toBeDisabled();
  });
});

describe('with a screen reader', () => {
  test.each([
    ['Increase share', ['Red grapes 40%', 'Kiwi 31%', 'Oranges 30%']],
    ['Decrease share', ['Red grapes 40%', 'Kiwi 29%', 'Oranges 30%']],
    ['Move up', ['Kiwi 30%', 'Red grapes 40%', 'Oranges 30%']],
    ['Move down', ['Red grapes 40%', 'Oranges 30%', 'Kiwi 30%']],
  ])('"%s" on the second zone gives %j', async (label, expectedShares) => {
    await launchStudio(THREE_ZONE_PLATTER);

    await performAccessibilityAction(getButton('Kiwi'), label);

    expect(getZoneShares()).toEqual(expectedShares);
  });

  test.each([
    ['Increase share', '31%, zone 2 of 3'],
    ['Decrease share', '29%, zone 2 of 3'],
    ['Move up', '30%, zone 1 of 3'],
    ['Move down', '30%, zone 3 of 3'],
  ])('"%s" on the second zone announces "%s"', async (label, expectedAnnouncement) => {
    await launchStudio(THREE_ZONE_PLATTER);

    await performAccessibilityAction(getButton('Kiwi'), label);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedAnnouncement);
  });

  test('"Move up" leaves the first zone first', async () => {
    await launchStudio(THREE_ZONE_PLATTER);

    await performAccessibilityAction(getButton('Red grapes'), 'Move up');

    expect(getZoneShares()).toEqual(['Red grapes 40%', 'Kiwi 30%', 'Oranges 30%']);
  });

  test('the ring names its fruit', async () => {
    await launchStudio(THREE_ZONE_PLATTER);

    expect(screen.getByRole('img', { name: 'Platter with red grapes, kiwi and oranges' })).toBeOnTheScreen();
  });
});
