import { getCenter, getControl, openApp, pressControl, submitSheetField } from '../support/actions';
import { expect, test } from '../support/fixtures';

const WEDDING_FRUITS = [
  'Figs',
  'Honeydew',
  'Dragon fruit',
  'Blackberries',
  'Strawberries',
  'Green grapes',
  'Raspberries',
  'Mango',
];

/** The item names from top to bottom as they are drawn. */
function getDrawnItemNames(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

test.beforeEach(({ page }) => openApp(page, { sample: 'everyday' }, '/shopping/order'));

test('a checked item slides to the bottom', async ({ page }) => {
  await pressControl(page, 'Figs', 'checkbox');

  await expect.poll(() => getDrawnItemNames(page)).toEqual([...WEDDING_FRUITS.slice(1), 'Figs']);
});

test('an added item is drawn under the last fruit', async ({ page }) => {
  await pressControl(page, 'Add an item');

  await submitSheetField(page, 'Mint', 'Add');

  await expect.poll(() => getDrawnItemNames(page)).toEqual([...WEDDING_FRUITS, 'Mint']);
});

test('checking an item keeps the scroll offset', async ({ page }) => {
  await getControl(page, 'Mango', 'checkbox').hover();
  const rowAbove = getControl(page, 'Blackberries', 'checkbox');
  const positionBefore = await getCenter(rowAbove);

  await pressControl(page, 'Strawberries', 'checkbox');
  await page.getByText('In the basket').waitFor();

  expect(await getCenter(rowAbove)).toEqual(positionBefore);
});
