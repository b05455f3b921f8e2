import { recalculateList } from '../consolidation';
import { findListChange, getSourceStatuses } from '../contributions';
import { addTextItem } from '../textItems';
import { brunch, buildContext, buildList, dessert, picnic, updateFirstItem } from './listFixtures';

const BAG = { unitLabel: 'bag', unitWeightG: 250 };

const list = buildList([brunch]);
const manualList = updateFirstItem(list, { quantityUnits: 9, isManual: true });
const checkedList = updateFirstItem(list, { checked: true });

/** Recalculates with `brunch` as the only platter that still exists. */
function runRecalculate(storedList, { brunchChanges, shopUnit, keepsManualQuantities = true } = {}) {
  const platters = [{ ...brunch, ...brunchChanges }];
  return recalculateList({ list: storedList, platters }, { keepsManualQuantities }, buildContext(shopUnit));
}

describe('recalculateList', () => {
  test('leaves a current list unchanged', () => {
    const currentList = addTextItem(checkedList, { id: 'mint', name: 'Mint' });

    expect(runRecalculate(currentList)).toEqual(currentList);
  });

  test('takes the name and weights of an edited platter', () => {
    expect(runRecalculate(list, { brunchChanges: { name: 'Big brunch', guestCount: 20 } })).toMatchObject({
      sources: [{ platterName: 'Big brunch' }],
      items: [{ quantityUnits: 4, increaseUnits: 0 }],
    });
  });

  test('replaces fruit that was swapped', () => {
    const { items } = runRecalculate(list, { brunchChanges: { zones: dessert.zones } });

    expect(items).toMatchObject([{ fruitId: 'kiwi', quantityUnits: 10 }]);
  });

  test('takes a changed shop unit', () => {
    expect(runRecalculate(list, { shopUnit: BAG }).items).toMatchObject([{ unitLabel: 'bag', quantityUnits: 4 }]);
  });

  test('keeps the name and weight of a deleted platter', () => {
    expect(runRecalculate(buildList([brunch, picnic]), { brunchChanges: { guestCount: 5 } })).toMatchObject({
      sources: [{ platterName: 'Brunch' }, { platterName: 'Picnic' }],
      items: [{ quantityUnits: 4, sources: [{ edibleWeightMg: 500_000 }, { edibleWeightMg: 1_500_000 }] }],
    });
  });
});

describe('a manual item', () => {
  test('keeps its quantity and unit when kept', () => {
    const { items } = runRecalculate(manualList, { brunchChanges: { guestCount: 20 }, shopUnit: BAG });

    expect(items).toMatchObject([{ quantityUnits: 9, computedUnits: 4, unitLabel: 'bunch', isManual: true }]);
  });

  test('stays when kept although its fruit is on no platter', () => {
    const { items } = runRecalculate(manualList, { brunchChanges: { zones: dessert.zones } });

    expect(items).toMatchObject([{ fruitId: 'grape', quantityUnits: 9, sources: [] }, { fruitId: 'kiwi' }]);
  });

  test('takes the computed quantity and the current unit when reset', () => {
    const { items } = runRecalculate(manualList, { shopUnit: BAG, keepsManualQuantities: false });

    expect(items).toMatchObject([{ quantityUnits: 4, unitLabel: 'bag', isManual: false }]);
  });

  test('is removed when reset if its fruit is on no platter', () => {
    const options = { brunchChanges: { zones: dessert.zones }, keepsManualQuantities: false };

    expect(runRecalculate(manualList, options).items).toMatchObject([{ fruitId: 'kiwi' }]);
  });
});

describe('a check', () => {
  test.each([
    [5, { quantityUnits: 1, checked: true, increaseUnits: 0 }],
    [9, { quantityUnits: 2, checked: true, increaseUnits: 0 }],
    [11, { quantityUnits: 3, checked: false, increaseUnits: 1 }],
  ])('on 2 bunches becomes, for %i guests, %j', (guestCount, expected) => {
    expect(runRecalculate(checkedList, { brunchChanges: { guestCount } }).items).toMatchObject([expected]);
  });

  test('is the base of a second increase', () => {
    const increasedList = runRecalculate(checkedList, { brunchChanges: { guestCount: 15 } });

    const { items } = runRecalculate(increasedList, { brunchChanges: { guestCount: 25 } });

    expect(items).toMatchObject([{ quantityUnits: 5, checked: false, increaseUnits: 3 }]);
  });

  test('returns when the increase is reverted', () => {
    const increasedList = runRecalculate(checkedList, { brunchChanges: { guestCount: 15 } });

    expect(runRecalculate(increasedList).items).toMatchObject([{ checked: true, increaseUnits: 0 }]);
  });

  test('survives a smaller unit that raises the count and not the weight', () => {
    const { items } = runRecalculate(checkedList, { shopUnit: BAG });

    expect(items).toMatchObject([{ quantityUnits: 4, checked: true, increaseUnits: 0 }]);
  });

  test('gives an increase in the new unit', () => {
    const { items } = runRecalculate(checkedList, { brunchChanges: { guestCount: 15 }, shopUnit: BAG });

    expect(items).toMatchObject([{ quantityUnits: 6, checked: false, increaseUnits: 2 }]);
  });
});

describe('findListChange', () => {
  test.each([
    ['an unchanged platter', [brunch]],
    ['a deleted platter', []],
    ['an edit that the list does not show', [{ ...brunch, occasion: 'wedding', isFavorite: true }]],
  ])('reports no change for %s', (_description, platters) => {
    expect(findListChange({ list, platters }, buildContext().fruitsById)).toBeNull();
  });

  test.each([
    ['guest count', { guestCount: 9 }],
    ['portion level', { portionPct: 120 }],
    ['fruit', { zones: dessert.zones }],
    ['name', { name: 'Lunch' }],
  ])('reports a changed platter for another %s', (_description, changes) => {
    const platters = [{ ...brunch, ...changes }];

    expect(findListChange({ list, platters }, buildContext().fruitsById)).toBe('platter');
  });

  test('reports a changed shop unit', () => {
    expect(findListChange({ list, platters: [brunch] }, buildContext(BAG).fruitsById)).toBe('unit');
  });

  test('ignores the shop unit of a manual item', () => {
    expect(findListChange({ list: manualList, platters: [brunch] }, buildContext(BAG).fruitsById)).toBeNull();
  });
});

test('a source whose platter was deleted is marked as removed', () => {
  expect(getSourceStatuses(buildList([brunch, picnic]).sources, [picnic])).toEqual([
    { platterId: 'brunch', platterName: 'Brunch', isRemoved: true },
    { platterId: 'picnic', platterName: 'Picnic', isRemoved: false },
  ]);
});
