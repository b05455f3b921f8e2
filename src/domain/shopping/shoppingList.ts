import type { PurchaseUnit } from '../fruit';
import type { Platter, Units } from '../platter';

/** Applies to typed and stepped quantities; a computed quantity can be larger. */
export const MAX_MANUAL_QUANTITY = 9999;

/** A platter as the list last saw it. The platter may since have been edited or deleted. */
export type ListSource = { platterId: string; platterName: string };

export type ItemSource = { platterId: string; edibleWeightMg: number };

type ItemFields = { id: string; quantityUnits: number; checked: boolean };

export type FruitItem = ItemFields &
  PurchaseUnit & {
    kind: 'fruit';
    fruitId: string;
    computedUnits: number;
    isManual: boolean;
    /** Units still to buy because the quantity rose after the item was checked. */
    increaseUnits: number;
    sources: ItemSource[];
  };

export type TextItem = ItemFields & { kind: 'text'; name: string };

export type ShoppingItem = FruitItem | TextItem;

export type ShoppingList = {
  id: string;
  name: string;
  units: Units;
  createdAt: string;
  modifiedAt: string;
  sources: ListSource[];
  items: ShoppingItem[];
};

/** A list with the current state of those of its source platters that still exist. */
export type ListWithPlatters = { list: ShoppingList; platters: Platter[] };

export function isFruitItem(item: ShoppingItem): item is FruitItem {
  return item.kind === 'fruit';
}

export function isTextItem(item: ShoppingItem): item is TextItem {
  return item.kind === 'text';
}

export function hasSource(list: ShoppingList, platterId: string): boolean {
  return list.sources.some((source) => source.platterId === platterId);
}

export function isSameUnit(first: PurchaseUnit, second: PurchaseUnit): boolean {
  return first.unitLabel === second.unitLabel && first.unitWeightG === second.unitWeightG;
}
