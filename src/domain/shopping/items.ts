import { getFruit, type FruitsById } from '../fruit';
import { sumNumbers } from '../numbers';
import { calculateCost, type Cost } from '../prices';
import { isFruitItem, isSameUnit, type FruitItem, type ItemSource, type ShoppingItem } from './shoppingList';

export function setItemQuantity(item: ShoppingItem, quantityUnits: number): ShoppingItem {
  if (quantityUnits === item.quantityUnits) return item;
  if (item.kind === 'text') return { ...item, quantityUnits };
  return { ...item, quantityUnits, isManual: true, increaseUnits: 0 };
}

export function setItemChecked(item: ShoppingItem, checked: boolean): ShoppingItem {
  return item.kind === 'text' ? { ...item, checked } : { ...item, checked, increaseUnits: 0 };
}

export function resetItemQuantity(item: ShoppingItem): ShoppingItem {
  if (item.kind === 'text') return item;
  const increaseUnits = item.checked ? Math.max(0, item.computedUnits - item.quantityUnits) : 0;
  const checked = item.checked && increaseUnits === 0;
  return { ...item, quantityUnits: item.computedUnits, isManual: false, checked, increaseUnits };
}

export function sumEdibleWeightMg(sources: ItemSource[]): number {
  return sumNumbers(sources.map((source) => source.edibleWeightMg));
}

export function getItemsToBuy(items: ShoppingItem[]): ShoppingItem[] {
  return items.filter((item) => item.quantityUnits > 0);
}

export function getManualItems(items: ShoppingItem[]): FruitItem[] {
  return items.filter(isFruitItem).filter((item) => item.isManual);
}

export type ListProgress = { itemCount: number; checkedCount: number; isFinished: boolean };

/** Items at 0 are not counted. */
export function calculateListProgress(items: ShoppingItem[]): ListProgress {
  const itemsToBuy = getItemsToBuy(items);
  const checkedCount = itemsToBuy.filter((item) => item.checked).length;
  return {
    itemCount: itemsToBuy.length,
    checkedCount,
    isFinished: checkedCount > 0 && checkedCount === itemsToBuy.length,
  };
}

/** A price is for one unit, so an item that is still counted in an earlier unit is unpriced. */
export function calculateItemsCost(items: ShoppingItem[], fruitsById: FruitsById): Cost {
  return calculateCost(
    items.filter(isFruitItem).map((item) => {
      const fruit = getFruit(fruitsById, item.fruitId);
      return { unitCount: item.quantityUnits, price: isSameUnit(item, fruit) ? fruit.price : undefined };
    }),
  );
}
