import { bundledCatalog } from '@/catalog/bundledCatalog';

import { defineScene, scrollDown } from './defineScene';
import { getControl, openApp, openTab, pressControl, submitSheetField } from '../support/actions';

defineScene('studio editing', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday', today: '2027-06-12' });
  await openTab(page, 'Studio');
  await captureScreen('studio-start');
  await pressControl(page, /^Sunday brunch/);
  await captureScreen('studio');
  await pressControl(page, /^Grapefruit ·/);
  await captureScreen('studio-panel');
  await pressControl(page, /^Remove/);
  await scrollDown(page, 340);
  await captureScreen('studio-under-100');
  await pressControl(page, 'Swap Kiwi');
  await captureScreen('studio-swap');
  await pressControl(page, 'Keep it');
  await openTab(page, 'Fruits');
  await captureScreen('studio-guard');
  await pressControl(page, 'Cancel');
  await pressControl(page, /^Kiwi ·/);
  await pressControl(page, 'Zone share: 15%');
  await submitSheetField(page, '2.5');
  await captureScreen('studio-number-invalid');
  await pressControl(page, 'Close');
  await captureScreen('studio-discard-input');
  await pressControl(page, 'Keep editing');
  await submitSheetField(page, '50');
  await captureScreen('studio-over-100');
  await pressControl(page, 'Done');
  await captureScreen('studio-over-100-bar');
  await pressControl(page, 'Balance');
  await openTab(page, 'Fruits');
  await captureScreen('studio-guard-valid');
});

defineScene('blank platter', async (page, captureScreen) => {
  await openApp(page);
  await pressControl(page, 'Start blank');
  await captureScreen('studio-blank');
  await pressControl(page, /^Empty zone/);
  await captureScreen('studio-blank-panel');
  await pressControl(page, 'Choose fruit');
  await captureScreen('fruits-picking');
  await pressControl(page, /^Strawberries ·/);
  await captureScreen('fruits-picking-detail');
  await pressControl(page, 'Use this fruit');
  await pressControl(page, 'Done');
  await captureScreen('studio-one-zone');
  await pressControl(page, /^Rename/);
  await submitSheetField(page, ' ');
  await captureScreen('studio-rename-invalid');
});

defineScene('event planning', async (page, captureScreen) => {
  await openApp(page);
  await pressControl(page, 'From template');
  await pressControl(page, /^Brunch/);
  await pressControl(page, /^Month and portion/);
  await captureScreen('planning-event');
  await pressControl(page, 'Done');
  await pressControl(page, /^Occasion/);
  await captureScreen('planning-occasion');
  await pressControl(page, 'Close');
  await pressControl(page, /^Units/);
  await captureScreen('planning-units');
  await pressControl(page, 'Close');
  await pressControl(page, /^Trim leftovers/);
  await captureScreen('planning-trim');
  await pressControl(page, /^Keep /, 'checkbox');
  await captureScreen('planning-trim-kept');
  await pressControl(page, 'Keep mine');
  await captureScreen('planning-trim-offer');
  await pressControl(page, /^Prep plan/);
  await captureScreen('planning-prep');
});

defineScene('extreme platter', async (page, captureScreen) => {
  await openApp(page, { sample: 'extreme' });
  await pressControl(page, /^Annual/);
  await captureScreen('studio-extreme');
  await pressControl(page, /^Month and portion/);
  await pressControl(page, 'February', 'radio');
  await pressControl(page, 'Done');
  await scrollDown(page, 330);
  await captureScreen('studio-extreme-rows');
  await scrollDown(page);
  await captureScreen('studio-extreme-summary');
  await pressControl(page, /^Prep plan/);
  await captureScreen('planning-prep-extreme');
  await scrollDown(page);
  await captureScreen('planning-prep-notes');
});

defineScene('repeated fruit', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday', today: '2027-12-12' });
  await pressControl(page, /^Winter open house/);
  await pressControl(page, 'Add zone');
  await captureScreen('studio-added-zone');
  await getControl(page, 'Choose').scrollIntoViewIfNeeded();
  await pressControl(page, 'Choose');
  await page.getByRole('searchbox').fill('pears');
  await pressControl(page, 'Use Pears');
  await captureScreen('studio-counted-above');
  await pressControl(page, /^Prep plan/);
  await scrollDown(page);
  await captureScreen('planning-prep-browning');
});

defineScene('swaps', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday' });
  await pressControl(page, /^Winter open house/);
  await pressControl(page, 'Swap all');
  await captureScreen('studio-swapped');
  await pressControl(page, 'Undo');

  const json = bundledCatalog.fruits.map(({ id }) => ({
    fruitId: id,
    seasonMonths: [1],
    fetchedAt: '2027-05-01T00:00:00Z',
  }));
  await page.route('**/season-overrides', (route) => route.fulfill({ json }));
  await openTab(page, 'Settings');
  await pressControl(page, /^Refresh season data/);
  await captureScreen('settings-refreshed');
  await openTab(page, 'Studio');
  await pressControl(page, 'Swap Pomegranate');
  await captureScreen('studio-no-swap');
});
