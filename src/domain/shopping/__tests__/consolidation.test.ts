import * as fc from 'fast-check';

import { designFieldsArbitrary, fruitsByIdArbitrary, SEED } from '../../__tests__/arbitraries';
import { buildDesign, createIdGenerator, JANUARY_1 } from '../../__tests__/fruitFixtures';
import { sumNumbers } from '../../numbers';
import { calculatePurchaseQuantities } from '../../portions';
import { addPlattersToList, buildShoppingList, removePlatterFromList } from '../consolidation';
import { addTextItem } from '../textItems';
import { brunch, buildContext, buildList, dessert, picnic, updateFirstItem } from './listFixtures';

const context = buildContext();

describe('buildShoppingList', () => {
  test('has one item for a fruit of two platters, with both sources', () => {
    expect(buildList([brunch, picnic]).items).toEqual([
      {
        kind: 'fruit',
        id: expect.any(String),
        fruitId: 'grape',
        unitLabel: 'bunch',
        unitWeightG: 500,
        computedUnits: 5,
        quantityUnits: 5,
        increaseUnits: 0,
        isManual: false,
        checked: false,
        sources: [
          { platterId: 'brunch', edibleWeightMg: 1_000_000 },
          { platterId: 'picnic', edibleWeightMg: 1_500_000 },
        ],
      },
    ]);
  });

  test('rounds after summing', () => {
    const platters = [brunch, picnic].map((platter) => ({ ...platter, guestCount: 6 }));

    expect(buildList(platters).items).toMatchObject([{ quantityUnits: 3 }]);
  });

  test('takes the units of the first platter', () => {
    expect(buildList([{ ...brunch, units: 'imperial' }, picnic]).units).toBe('imperial');
  });

  test('rejects an empty selection', () => {
    expect(() => buildList([])).toThrow('platters must not be empty');
  });
});

describe('compared with buying for each platter separately, a list', () => {
  function assertForEveryItem(checkItem) {
    const designsArbitrary = fc.array(designFieldsArbitrary, { minLength: 2, maxLength: 5 });
    const property = fc.property(designsArbitrary, fruitsByIdArbitrary, (designs, fruitsById) => {
      const platters = designs.map((fields, index) => buildDesign(`platter-${index}`, fields));
      const separateQuantities = platters.flatMap((platter) => calculatePurchaseQuantities([platter], fruitsById));

      const { items } = buildShoppingList(
        { name: 'Saturday', platters, createdAt: JANUARY_1 },
        { fruitsById, generateId: createIdGenerator() },
      );

      for (const { fruitId, quantityUnits } of items) {
        const fruitQuantities = separateQuantities.filter((quantity) => quantity.fruitId === fruitId);
        const separateUnits = sumNumbers(fruitQuantities.map((quantity) => quantity.purchaseUnits));
        checkItem({ savedUnits: separateUnits - quantityUnits, platterCount: fruitQuantities.length });
      }
    });
    fc.assert(property, { seed: SEED, numRuns: 300 });
  }

  test('never buys more', () => {
    assertForEveryItem(({ savedUnits }) => expect(savedUnits).toBeGreaterThanOrEqual(0));
  });

  test('saves less than one unit for each platter', () => {
    assertForEveryItem(({ savedUnits, platterCount }) => expect(savedUnits).toBeLessThan(platterCount));
  });
});

describe('addPlattersToList', () => {
  test('sums the weights again before rounding', () => {
    const list = buildList([{ ...brunch, guestCount: 6 }]);

    const { items } = addPlattersToList(list, [{ ...picnic, guestCount: 6 }], context);

    expect(items).toMatchObject([{ quantityUnits: 3 }]);
  });

  test('changes nothing for a platter that is already on the list, even an edited one', () => {
    const list = buildList([brunch]);

    expect(addPlattersToList(list, [{ ...brunch, guestCount: 100 }], context)).toBe(list);
  });

  test('puts new fruit after the existing fruit and before the text items', () => {
    const list = addTextItem(buildList([brunch]), { id: 'mint', name: 'Mint' });

    const { items } = addPlattersToList(list, [dessert], context);

    expect(items).toMatchObject([{ fruitId: 'grape' }, { fruitId: 'kiwi' }, { name: 'Mint' }]);
  });

  test('keeps a manual quantity and updates its computed quantity', () => {
    const list = updateFirstItem(buildList([brunch]), { quantityUnits: 9, isManual: true });

    const { items } = addPlattersToList(list, [picnic], context);

    expect(items).toMatchObject([{ quantityUnits: 9, computedUnits: 5, isManual: true }]);
  });

  test('unchecks an item whose quantity rises', () => {
    const list = updateFirstItem(buildList([brunch]), { checked: true });

    const { items } = addPlattersToList(list, [picnic], context);

    expect(items).toMatchObject([{ quantityUnits: 5, checked: false, increaseUnits: 3 }]);
  });

  test('keeps the unit of an item after the shop unit has changed', () => {
    const { items } = addPlattersToList(buildList([brunch]), [picnic], buildContext({ unitWeightG: 5000 }));

    expect(items).toMatchObject([{ quantityUnits: 5, unitWeightG: 500 }]);
  });
});

describe('removePlatterFromList', () => {
  test('subtracts the weight of the platter', () => {
    expect(removePlatterFromList(buildList([brunch, picnic]), 'brunch', context)).toMatchObject({
      sources: [{ platterId: 'picnic', platterName: 'Picnic' }],
      items: [{ quantityUnits: 3, sources: [{ platterId: 'picnic' }] }],
    });
  });

  test('removes fruit that no other platter has', () => {
    const { items } = removePlatterFromList(buildList([brunch, dessert]), 'brunch', context);

    expect(items).toMatchObject([{ fruitId: 'kiwi' }]);
  });

  test('keeps a manual item', () => {
    const list = updateFirstItem(buildList([brunch]), { quantityUnits: 9, isManual: true });

    const { items } = removePlatterFromList(list, 'brunch', context);

    expect(items).toMatchObject([{ quantityUnits: 9, computedUnits: 0, sources: [] }]);
  });
});
