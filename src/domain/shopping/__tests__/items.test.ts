import {
  calculateItemsCost,
  calculateListProgress,
  resetItemQuantity,
  setItemChecked,
  setItemQuantity,
} from '../items';
import { brunch, buildContext, buildList } from './listFixtures';

const [grapeItem] = buildList([brunch]).items;
const checkedItem = { ...grapeItem, checked: true };
const zeroItem = { ...grapeItem, quantityUnits: 0 };
const textItem = { kind: 'text', id: 'mint', name: 'Mint', quantityUnits: 1, checked: false };

describe('setItemQuantity', () => {
  test('marks a fruit item manual and keeps its computed quantity', () => {
    expect(setItemQuantity(grapeItem, 3)).toMatchObject({ quantityUnits: 3, computedUnits: 2, isManual: true });
  });

  test('changes nothing for the same quantity', () => {
    expect(setItemQuantity(grapeItem, 2)).toBe(grapeItem);
  });

  test('clears the increase', () => {
    expect(setItemQuantity({ ...grapeItem, increaseUnits: 1 }, 0).increaseUnits).toBe(0);
  });

  test('changes only the quantity of a text item', () => {
    expect(setItemQuantity(textItem, 3)).toEqual({ ...textItem, quantityUnits: 3 });
  });
});

test('checking an item clears its increase', () => {
  expect(setItemChecked({ ...grapeItem, increaseUnits: 1 }, true)).toMatchObject({ checked: true, increaseUnits: 0 });
});

describe('resetItemQuantity', () => {
  test('returns to the computed quantity', () => {
    expect(resetItemQuantity(setItemQuantity(grapeItem, 9))).toMatchObject({ quantityUnits: 2, isManual: false });
  });

  test('keeps the check when the quantity falls', () => {
    expect(resetItemQuantity(setItemQuantity(checkedItem, 9))).toMatchObject({ checked: true, increaseUnits: 0 });
  });

  test('unchecks the item when the quantity rises', () => {
    expect(resetItemQuantity(setItemQuantity(checkedItem, 1))).toMatchObject({ checked: false, increaseUnits: 1 });
  });
});

describe('calculateListProgress', () => {
  test.each([
    ['counts fruit and text items', [checkedItem, textItem], { itemCount: 2, checkedCount: 1, isFinished: false }],
    ['ignores an item at 0', [checkedItem, zeroItem], { itemCount: 1, checkedCount: 1, isFinished: true }],
    ['does not finish an empty list', [], { itemCount: 0, checkedCount: 0, isFinished: false }],
  ])('%s', (_description, items, expected) => {
    expect(calculateListProgress(items)).toEqual(expected);
  });
});

describe('calculateItemsCost', () => {
  const price = { amountMinor: 300, currencyCode: 'USD' };

  test('prices the manual quantity', () => {
    const cost = calculateItemsCost([setItemQuantity(grapeItem, 3)], buildContext({ price }).fruitsById);

    expect(cost).toEqual({ totals: [{ amountMinor: 900, currencyCode: 'USD' }], unpricedCount: 0 });
  });

  test('does not count a text item as unpriced', () => {
    expect(calculateItemsCost([textItem], buildContext().fruitsById)).toEqual({ totals: [], unpricedCount: 0 });
  });

  test('does not apply the price of a case to bunches', () => {
    const { fruitsById } = buildContext({ price, unitLabel: 'case', unitWeightG: 5000 });

    expect(calculateItemsCost([grapeItem], fruitsById)).toEqual({ totals: [], unpricedCount: 1 });
  });
});
