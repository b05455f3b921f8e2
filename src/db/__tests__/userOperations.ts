import * as fc from 'fast-check';

import {
  designFieldsArbitrary,
  FRUIT_IDS,
  fruitIdArbitrary,
  nameArbitrary,
  purchaseUnitArbitraries,
} from '@/domain/__tests__/arbitraries';
import { buildFruit, createIdGenerator, indexFruits, JANUARY_2 } from '@/domain/__tests__/fruitFixtures';
import { resolveFruits } from '@/domain/catalog';
import { copyDesign, extractDesign } from '@/domain/designs';
import { appendNameSuffix } from '@/domain/names';
import { MAX_PRICE_MINOR } from '@/domain/prices';
import { REGIONS } from '@/domain/settings';
import { recalculateList, removePlatterFromList } from '@/domain/shopping/consolidation';
import { resetItemQuantity, setItemChecked, setItemQuantity } from '@/domain/shopping/items';
import { MAX_MANUAL_QUANTITY } from '@/domain/shopping/shoppingList';
import { addTextItem } from '@/domain/shopping/textItems';

import { deletePlatter, savePlatter, setPlatterFavorite } from '../repositories/platters';
import { updateSettings } from '../repositories/settings';
import {
  addShoppingListPlatters,
  createShoppingList,
  deleteShoppingList,
  updateShoppingItem,
  updateShoppingList,
} from '../repositories/shoppingLists';
import { deleteShopUnit, saveShopUnit } from '../repositories/shopUnits';
import { exportUserData } from '../repositories/userData';

const catalog = {
  fruits: FRUIT_IDS.map((fruitId, index) => buildFruit(fruitId, { yieldPct: 100 - 15 * index })),
  regionalFruits: {},
};

function updateList({ database, list, timestamp }, update) {
  return updateShoppingList(database, list.id, update, timestamp);
}

function updateItem({ database, list, item, timestamp }, update) {
  return updateShoppingItem(database, { listId: list.id, itemId: item.id }, update, timestamp);
}

const GENERAL_OPERATIONS = {
  createPlatter: ({ database, design, context, timestamp }) =>
    savePlatter(database, { ...design, id: context.generateId() }, timestamp),
  saveShopUnit: ({ database, shopUnit, timestamp }) => saveShopUnit(database, shopUnit, timestamp),
  resetShopUnit: ({ database, shopUnit }) => deleteShopUnit(database, shopUnit.fruitId),
  changeSettings: ({ database, design, region, timestamp }) =>
    updateSettings(database, () => ({ defaultGuestCount: design.guestCount, units: design.units, region }), timestamp),
};

const PLATTER_OPERATIONS = {
  editPlatter: ({ database, platter, design, timestamp }) =>
    savePlatter(database, { ...design, id: platter.id }, timestamp),
  duplicatePlatter({ database, platter, context, timestamp }) {
    const copy = copyDesign(extractDesign(platter), appendNameSuffix(platter.name, ' copy'), context.generateId);
    return savePlatter(database, copy, timestamp);
  },
  toggleFavorite: ({ database, platter, timestamp }) =>
    setPlatterFavorite(database, { id: platter.id, isFavorite: !platter.isFavorite }, timestamp),
  deletePlatter: ({ database, platter }) => deletePlatter(database, platter.id),
  createList: ({ database, platter, name, context, timestamp }) =>
    createShoppingList(database, { name, platterIds: [platter.id] }, context, timestamp),
};

const LIST_OPERATIONS = {
  addPlatters: ({ database, list, platterIds, context, timestamp }) =>
    addShoppingListPlatters(database, { listId: list.id, platterIds }, context, timestamp),
  removeSource: (step) =>
    updateList(step, ({ list }) => removePlatterFromList(list, list.sources.at(0)?.platterId, step.context)),
  recalculateAndKeep: (step) =>
    updateList(step, (stored) => recalculateList(stored, { keepsManualQuantities: true }, step.context)),
  recalculateAndReset: (step) =>
    updateList(step, (stored) => recalculateList(stored, { keepsManualQuantities: false }, step.context)),
  addTextItem: (step) =>
    updateList(step, ({ list }) => addTextItem(list, { id: step.context.generateId(), name: step.name })),
  deleteList: ({ database, list }) => deleteShoppingList(database, list.id),
};

const ITEM_OPERATIONS = {
  setQuantity: (step) => updateItem(step, (item) => setItemQuantity(item, step.quantityUnits)),
  resetQuantity: (step) => updateItem(step, resetItemQuantity),
  toggleChecked: (step) => updateItem(step, (item) => setItemChecked(item, !item.checked)),
};

const priceArbitrary = fc.record({
  amountMinor: fc.integer({ min: 0, max: MAX_PRICE_MINOR }),
  currencyCode: fc.constantFrom('USD', 'JPY', 'KWD'),
});

/** Each index selects among whatever exists when the step runs. An operation uses only the inputs that it needs. */
const inputArbitrary = fc.record({
  operationIndex: fc.noBias(fc.nat()),
  platterIndex: fc.nat(),
  listIndex: fc.nat(),
  itemIndex: fc.nat(),
  design: designFieldsArbitrary,
  name: nameArbitrary,
  region: fc.constantFrom(...REGIONS),
  quantityUnits: fc.nat(MAX_MANUAL_QUANTITY),
  shopUnit: fc.record({ ...purchaseUnitArbitraries, fruitId: fruitIdArbitrary, price: fc.option(priceArbitrary) }),
  restartsAfterwards: fc.constantFrom(false, false, false, false, true),
});

export const inputsArbitrary = fc.array(inputArbitrary, { maxLength: 50, size: 'max' });

function selectElement(elements, index) {
  return elements[index % elements.length];
}

/** The runner applies one of the operations that the stored data allows, and returns its name and its targets. */
export function createOperationRunner() {
  const generateSuffix = createIdGenerator();
  const generateId = () => `new-${generateSuffix()}`;
  let timeMs = Date.parse(JANUARY_2);

  return async (database, input) => {
    const { settings, platters, shoppingLists, shopUnits } = await exportUserData(database);
    const platter = selectElement(platters, input.platterIndex);
    const list = selectElement(shoppingLists, input.listIndex);
    const item = list && selectElement(list.items, input.itemIndex);
    const operations = {
      ...GENERAL_OPERATIONS,
      ...(platter && PLATTER_OPERATIONS),
      ...(list && LIST_OPERATIONS),
      ...(item && ITEM_OPERATIONS),
    };
    const [operationName, runOperation] = selectElement(Object.entries(operations), input.operationIndex);

    const fruits = resolveFruits(catalog, { region: settings.region, seasonOverrides: [], shopUnits });
    const context = { fruitsById: indexFruits(fruits), generateId };
    const platterIds = platters.map(({ id }) => id);
    const timestamp = new Date(++timeMs).toISOString();
    await runOperation({ ...input, database, context, timestamp, platterIds, platter, list, item });
    return { operationName, list, item };
  };
}
