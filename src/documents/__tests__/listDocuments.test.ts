import { brunch, buildList, dessert, updateFirstItem } from '@/domain/shopping/__tests__/listFixtures';
import { addTextItem } from '@/domain/shopping/textItems';

import { renderListSheet, renderListText } from '../listDocuments';
import { buildDocumentContext, ESCAPED_MARKUP_NAME, MARKUP_NAME, stripTags } from './documentFixtures';

const context = buildDocumentContext();
const pricedContext = buildDocumentContext({ price: { amountMinor: 249, currencyCode: 'USD' } });
const fruitList = updateFirstItem(buildList([brunch, dessert]), { checked: true });
const list = addTextItem(fruitList, { id: 'mint', name: 'Mint' });

describe('renderListText', () => {
  test('gives the increase of an item that was partly bought', () => {
    const increasedList = updateFirstItem(list, { checked: false, increaseUnits: 1 });

    expect(renderListText(increasedList, context)).toContain('☐ Grapes: 1 more, 2 bunches in all (500 g each)');
  });

  test('has the name and one line for each item', () => {
    expect(renderListText(list, context).split('\n')).toEqual([
      'Saturday',
      '',
      '☑ Grapes: 2 bunches (500 g each)',
      '☐ Kiwi: 10 kiwis (about 100 g each)',
      '☐ Mint: 1',
    ]);
  });

  test('uses the units of the list', () => {
    expect(renderListText({ ...list, units: 'imperial' }, context)).toContain('2 bunches (1 lb 2 oz each)');
  });

  test('uses the stored unit after the shop unit has changed', () => {
    const caseContext = buildDocumentContext({ unitLabel: 'case', unitWeightG: 4500 });

    expect(renderListText(list, caseContext)).toContain('2 bunches (500 g each)');
  });

  test('omits an item at 0', () => {
    expect(renderListText(updateFirstItem(list, { quantityUnits: 0 }), context)).not.toContain('Grapes');
  });

  test.each([MARKUP_NAME, '🍓 حفلة "50/50" 100%_'])('keeps the name %j as typed', (name) => {
    expect(renderListText({ ...list, name }, context).split('\n')[0]).toBe(name);
  });
});

describe('renderListSheet', () => {
  test('has the platters and the total under the name', () => {
    expect(stripTags(renderListSheet(list, pricedContext))).toContain('Saturday Brunch and Dessert · Total $4.98');
  });

  test('has no total until a price is set', () => {
    expect(renderListSheet(list, context)).not.toContain('Total');
  });

  test('says how much fruit has no price', () => {
    expect(renderListSheet(list, pricedContext)).toContain('Total $4.98 · 1 fruit not priced');
  });

  test('has only the total when all fruit has a price', () => {
    expect(renderListSheet(buildList([brunch]), pricedContext)).toContain('Total $4.98</p>');
  });

  test('has a row for each item', () => {
    expect(stripTags(renderListSheet(list, context))).toContain(
      '✓ Grapes 2 bunches 500 g each Kiwi 10 kiwis about 100 g each Mint 1',
    );
  });

  test.each([
    ['list', { ...list, name: MARKUP_NAME }],
    ['platter', buildList([{ ...brunch, name: MARKUP_NAME }])],
    ['text item', addTextItem(list, { id: 'markup', name: MARKUP_NAME })],
  ])('escapes the name of a %s once', (_description, markupList) => {
    const page = renderListSheet(markupList, context);

    expect(page).toContain(ESCAPED_MARKUP_NAME);
    expect(page).not.toContain('<b>');
  });
});
