import {
  buildFruit,
  buildPlatter,
  buildZones,
  createIdGenerator,
  indexFruits,
  JANUARY_1,
} from '../../__tests__/fruitFixtures';
import { buildShoppingList } from '../consolidation';

const generateId = createIdGenerator();

/** Grapes come in 500 g bunches, and a kiwi weighs 100 g. */
export function buildContext(grapeOverrides = {}) {
  const fruitsById = indexFruits([
    buildFruit('grape', { name: 'Grapes', unitLabel: 'bunch', ...grapeOverrides }),
    buildFruit('kiwi', { name: 'Kiwi', unitWeightG: 100 }),
  ]);
  return { fruitsById, generateId };
}

/** Needs 1,000 g of grapes: 2 bunches. */
export const brunch = buildPlatter('brunch', { name: 'Brunch' });
/** Needs 1,500 g of grapes: 3 bunches. */
export const picnic = buildPlatter('picnic', { name: 'Picnic', guestCount: 15 });
/** Needs 10 kiwis. */
export const dessert = buildPlatter('dessert', { name: 'Dessert', zones: buildZones([['kiwi', 100]]) });

export function buildList(platters) {
  return buildShoppingList({ name: 'Saturday', platters, createdAt: JANUARY_1 }, buildContext());
}

export function updateFirstItem(list, changes) {
  const [firstItem, ...otherItems] = list.items;
  return { ...list, items: [{ ...firstItem, ...changes }, ...otherItems] };
}

/** Holds a record of every kind, and fills every table that a backup covers. */
export function buildUserData(overrides = {}) {
  const list = updateFirstItem(buildList([brunch, dessert]), { quantityUnits: 7, isManual: true, checked: true });
  const textItem = { kind: 'text', id: 'mint', name: 'Mint', quantityUnits: 1, checked: false };
  const price = { amountMinor: 249, currencyCode: 'EUR' };
  return {
    settings: { defaultGuestCount: 24, units: 'imperial', region: 'europe', modifiedAt: JANUARY_1 },
    shopUnits: [{ fruitId: 'grape', unitLabel: 'bunch', unitWeightG: 500, price, modifiedAt: JANUARY_1 }],
    platters: [dessert, { ...brunch, isFavorite: true }],
    shoppingLists: [{ ...list, id: 'saturday', items: [...list.items, textItem] }],
    ...overrides,
  };
}
