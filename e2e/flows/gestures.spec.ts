import {
  dragThrough,
  getCenter,
  getControl,
  measureRing,
  openApp,
  openTab,
  pressControl,
  submitSheetField,
  swipeLeft,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

// Sunday brunch: strawberries 20, pineapple 15, blueberries 10, grapefruit 15, kiwi 15, cantaloupe 15, blackberries 10.
async function selectZoneOnRing(page, turnPct) {
  await pressControl(page, /^Sunday brunch/);
  const { x, y } = (await measureRing(page))(turnPct, 0.6);
  await page.touchscreen.tap(x, y);
  await page.getByRole('region', { name: 'Edit zone' }).waitFor();
  return measureRing(page);
}

function getZoneRow(page, name, sharePct) {
  return getControl(page, new RegExp(`^${name} · ${sharePct}%`));
}

test.beforeEach(({ page }) => openApp(page, { sample: 'everyday' }));

test('a tap on the ring opens the panel of that zone', async ({ page }) => {
  await selectZoneOnRing(page, 27);

  await expect(page.getByRole('region').getByRole('heading')).toHaveText('Pineapple');
});

test('dragging a divider moves share between its two neighbors', async ({ page }) => {
  const getRimPoint = await selectZoneOnRing(page, 10);

  await dragThrough(page, [getRimPoint(20), getRimPoint(23), getRimPoint(26)]);

  await expect(getZoneRow(page, 'Strawberries', 26)).toBeAttached();
  await expect(getZoneRow(page, 'Pineapple', 9)).toBeAttached();
});

test('a dragged divider stops when a neighbor reaches 5%', async ({ page }) => {
  const getRimPoint = await selectZoneOnRing(page, 10);

  await dragThrough(page, [getRimPoint(20), getRimPoint(30), getRimPoint(45)]);

  await expect(getZoneRow(page, 'Pineapple', 5)).toBeAttached();
});

test('the divider at the top moves share between the last zone and the first', async ({ page }) => {
  const getRimPoint = await selectZoneOnRing(page, 10);

  await dragThrough(page, [getRimPoint(0), getRimPoint(96)]);

  await expect(getZoneRow(page, 'Strawberries', 24)).toBeAttached();
  await expect(getZoneRow(page, 'Blackberries', 6)).toBeAttached();
});

test('an upward drag of a divider does not scroll the Studio', async ({ page }) => {
  const getRimPoint = await selectZoneOnRing(page, 27);

  await dragThrough(page, [getRimPoint(35), getRimPoint(30), getRimPoint(26)]);

  await expect(getZoneRow(page, 'Pineapple', 6)).toBeAttached();
  expect((await measureRing(page))(0)).toEqual(getRimPoint(0));
});

test('one Undo reverts a whole drag', async ({ page }) => {
  const getRimPoint = await selectZoneOnRing(page, 10);
  await dragThrough(page, [getRimPoint(20), getRimPoint(26)]);

  await pressControl(page, 'Undo');

  await expect(getZoneRow(page, 'Strawberries', 20)).toBeAttached();
});

test('a lone zone can be dragged over the bare plate up to 100%', async ({ page }) => {
  await openApp(page, {}, '/fruit/kiwi');
  await pressControl(page, 'Start a platter with this fruit');
  await getZoneRow(page, 'Kiwi', 100).click();
  await pressControl(page, 'Zone share: 100%');
  await submitSheetField(page, '80');
  await page.getByTestId('end-divider').hover();
  const getRimPoint = await measureRing(page);

  await dragThrough(page, [getRimPoint(80), getRimPoint(90), getRimPoint(102)]);

  await expect(getZoneRow(page, 'Kiwi', 100)).toBeVisible();
});

test('the whole ring stays above the zone panel on a 320x568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await pressControl(page, /^Sunday brunch/);

  await pressControl(page, /^Blackberries ·/);

  await expect(page.getByRole('img', { name: /^Platter with/ })).toBeInViewport({ ratio: 1 });
});

test('dragging a row by its handle reorders the zones', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1200 });
  await pressControl(page, /^Sunday brunch/);
  const handles = page.getByTestId('reorder-handle');
  const target = await getCenter(handles.nth(2));

  await dragThrough(page, [await getCenter(handles.first()), { x: target.x, y: target.y + 20 }]);

  await expect(page.getByRole('img', { name: /^Platter with pineapple, blueberries, strawberries,/ })).toBeVisible();
});

test('a swipe reveals the actions of a platter', async ({ page }) => {
  await swipeLeft(page, getControl(page, /^Garden wedding/));

  await pressControl(page, 'Duplicate');

  await expect(getControl(page, /^Garden wedding copy/)).toBeVisible();
});

test('a scroll that starts on a checkbox checks nothing', async ({ page }) => {
  await openTab(page, 'Shopping');
  await pressControl(page, /^Wedding order/);
  const { x, y } = await getCenter(getControl(page, 'Blackberries', 'checkbox'));

  await dragThrough(page, [
    { x, y },
    { x, y: y - 150 },
  ]);

  expect((await getCenter(getControl(page, 'Blackberries', 'checkbox'))).y).toBeLessThan(y);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});
