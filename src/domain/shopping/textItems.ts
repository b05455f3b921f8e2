import type { ShoppingList } from './shoppingList';

export function addTextItem(list: ShoppingList, { id, name }: { id: string; name: string }): ShoppingList {
  return { ...list, items: [...list.items, { kind: 'text', id, name, quantityUnits: 1, checked: false }] };
}

export function renameTextItem(list: ShoppingList, { id, name }: { id: string; name: string }): ShoppingList {
  return {
    ...list,
    items: list.items.map((item) => (item.kind === 'text' && item.id === id ? { ...item, name } : item)),
  };
}

export function removeTextItem(list: ShoppingList, itemId: string): ShoppingList {
  return { ...list, items: list.items.filter((item) => item.kind !== 'text' || item.id !== itemId) };
}
