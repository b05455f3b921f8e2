import { screen } from '@testing-library/react-native';

import { pressButton, pressCheckbox } from '../support/actions';
import { buildPlatter, buildPricedShopUnit, GARDEN_PARTY } from '../support/fixtures';
import { launchStudio } from '../support/launchApp';
import { getTextGroup, getZoneShares, queryButton } from '../support/queries';

const GRAPE_PRICE = buildPricedShopUnit('grape', 300);
const KIWI_PRICE = buildPricedShopUnit('kiwi', 50);

describe('"Trim leftovers"', () => {
  const melonPlatter = buildPlatter({
    guestCount: 4,
    sharesByFruitId: { grape: 60, kiwi: 15, orange: 15, watermelon: 10 },
  });

  test('is not offered when the surplus cannot fall', async () => {
    await launchStudio(buildPlatter({ sharesByFruitId: { grape: 100 } }));

    expect(getTextGroup('Left over', 3)).toContain('190 g');
    expect(queryButton('Trim leftovers')).not.toBeOnTheScreen();
  });

  test('previews the surplus and the cost before and after', async () => {
    await launchStudio(GARDEN_PARTY, { shopUnits: [GRAPE_PRICE, KIWI_PRICE] });

    await pressButton('Trim leftovers');

    expect(getTextGroup('left over now')).toEqual(['257 g', 'left over now', '$10.00']);
    expect(getTextGroup('left over after')).toEqual(['120 g', 'left over after', '$9.00']);
  });

  test.each([
    ['Use this mix', ['Red grapes 68%', 'Kiwi 32%']],
    ['Keep mine', ['Red grapes 60%', 'Kiwi 40%']],
  ])('"%s" leaves the shares %j', async (answer, expectedShares) => {
    await launchStudio();
    await pressButton('Trim leftovers');

    await pressButton(answer);

    expect(getZoneShares()).toEqual(expectedShares);
  });

  test('updates the proposal when the host keeps a fruit that it would drop', async () => {
    await launchStudio(melonPlatter);
    await pressButton('Trim leftovers');
    expect(screen.getByText('Skip the watermelon. Tap one to keep it.')).toBeOnTheScreen();

    await pressCheckbox('Keep Watermelon');
    await pressButton('Use this mix');

    expect(getZoneShares()).toEqual(['Kiwi 35%', 'Oranges 35%', 'Watermelon 30%']);
  });

  test('is one undo step', async () => {
    await launchStudio(melonPlatter);
    await pressButton('Trim leftovers');
    await pressButton('Use this mix');
    expect(getZoneShares()).toHaveLength(3);

    await pressButton('Undo');

    expect(getZoneShares()).toEqual(['Red grapes 60%', 'Kiwi 15%', 'Oranges 15%', 'Watermelon 10%']);
  });
});
