import { openApp, openTab, pressControl, submitSheetField } from '../support/actions';
import { expect, test } from '../support/fixtures';

const EVENTS = [
  { name: 'Friday', guestCount: 20 },
  { name: 'Saturday', guestCount: 60 },
  { name: 'Sunday', guestCount: 120 },
];

async function saveEvent(page, { name, guestCount }) {
  await pressControl(page, /^Rename/);
  await submitSheetField(page, name);
  await pressControl(page, /^Guests: \d/);
  await submitSheetField(page, String(guestCount));
  await pressControl(page, 'Save');
  await page.getByText('Saved', { exact: true }).waitFor();
  await openTab(page, 'My Platters');
}

test('one design scaled for three events merges into one list', async ({ page }) => {
  const [firstEvent, ...otherEvents] = EVENTS;
  await openApp(page);
  await pressControl(page, 'From template');
  await pressControl(page, /^Brunch/);
  await saveEvent(page, firstEvent);
  for (const event of otherEvents) {
    await pressControl(page, `More for ${firstEvent.name}`);
    await pressControl(page, 'Duplicate');
    await pressControl(page, 'Open copy');
    await saveEvent(page, event);
  }

  await pressControl(page, 'Select');
  for (const { name } of EVENTS) await pressControl(page, new RegExp(`^${name} ·`), 'checkbox');
  await pressControl(page, 'Add to shopping list');
  await pressControl(page, 'Create list');

  // 200 guests × 125 g × 20% ÷ 94% is 5,319 g, in punnets of 454 g. Rounding for each event would give 14.
  await expect(page.getByRole('button', { name: 'Strawberries quantity: 12' })).toBeVisible();
});
