import { getControl, openApp, openTab, pressControl, submitSheetField } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a host merges two template platters into a list, checks an item and finds it after a reload', async ({
  page,
}) => {
  await openApp(page);

  await test.step('size a picnic for 24 guests', async () => {
    await pressControl(page, 'From template');
    await pressControl(page, /^Picnic/);
    await pressControl(page, 'Guests: 10');
    await submitSheetField(page, '24');
    await expect(getControl(page, /^Red grapes · 15% · 469 g/)).toBeVisible();
    await pressControl(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('Saved');
  });

  await test.step('create a holiday platter', async () => {
    await openTab(page, 'My Platters');
    await pressControl(page, 'New platter');
    await pressControl(page, /^Holiday/);
    await expect(getControl(page, /^Red grapes · 20% · 260 g/)).toBeVisible();
  });

  await test.step('merge both into one list', async () => {
    await openTab(page, 'Shopping');
    await pressControl(page, 'Choose platters');
    await pressControl(page, /^Summer picnic/, 'checkbox');
    await pressControl(page, /^Winter open house/, 'checkbox');
    await pressControl(page, 'Continue with 2 platters');
    await submitSheetField(page, 'Weekend shop', 'Create list');
    await expect(getControl(page, 'Red grapes quantity: 2')).toBeVisible();
    await expect(page.getByText('Summer picnic, Winter open house')).toBeVisible();
  });

  await test.step('adjust and check the grapes', async () => {
    await pressControl(page, 'Red grapes quantity: increase');
    await pressControl(page, 'Red grapes', 'checkbox');
    await pressControl(page, 'Back');
    await expect(getControl(page, /^Weekend shop · 1 of 11 checked/)).toBeVisible();
  });

  await test.step('reload', async () => {
    await page.reload();
    await pressControl(page, /^Weekend shop · 1 of 11 checked/);
    await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('Red grapes');
    await expect(getControl(page, 'Red grapes quantity: 3')).toBeVisible();
    await openTab(page, 'My Platters');
    await expect(getControl(page, /^Summer picnic · 24 guests/)).toBeVisible();
  });
});

test('a fresh install reaches a shopping list in five taps', async ({ page }) => {
  await openApp(page);

  for (const name of ['From template', /^Brunch/, 'Save', 'Add to shopping list', 'Create list']) {
    await pressControl(page, name);
  }

  await expect(getControl(page, 'Strawberries', 'checkbox')).toBeVisible();
});
