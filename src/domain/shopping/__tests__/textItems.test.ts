import { addTextItem, removeTextItem, renameTextItem } from '../textItems';
import { brunch, buildList } from './listFixtures';

const list = addTextItem(buildList([brunch]), { id: 'mint', name: 'Mint' });
const [grapeItem] = list.items;

test('a new text item comes last, unchecked, with a quantity of 1', () => {
  expect(list.items.at(-1)).toEqual({ kind: 'text', id: 'mint', name: 'Mint', quantityUnits: 1, checked: false });
});

test('renames only the given item', () => {
  const longerList = addTextItem(list, { id: 'ice', name: 'Ice' });

  const { items } = renameTextItem(longerList, { id: 'mint', name: 'Basil' });

  expect(items).toMatchObject([grapeItem, { name: 'Basil' }, { name: 'Ice' }]);
});

test('removes a text item', () => {
  expect(removeTextItem(list, 'mint').items).toEqual([grapeItem]);
});

test('does not rename a fruit item', () => {
  expect(renameTextItem(list, { id: grapeItem.id, name: 'Basil' })).toEqual(list);
});

test('does not remove a fruit item', () => {
  expect(removeTextItem(list, grapeItem.id)).toEqual(list);
});
