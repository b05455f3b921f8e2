import { defineScene } from './defineScene';
import { getControl, openApp, openTab, pressControl, swipeLeft } from '../support/actions';

defineScene('first launch', async (page, captureScreen) => {
  await openApp(page);
  await getControl(page, 'From template').waitFor();
  await captureScreen('platters-empty');
  await openTab(page, 'Studio');
  await captureScreen('studio-start-empty');
  await openTab(page, 'Shopping');
  await captureScreen('shopping-empty');
  await pressControl(page, 'Choose platters');
  await captureScreen('shopping-choose-empty');
  await pressControl(page, 'From template');
  await captureScreen('platters-templates');
  await pressControl(page, /^Picnic/);
  await pressControl(page, 'Save');
  await captureScreen('studio-saved');
  await pressControl(page, 'Add to shopping list');
  await pressControl(page, 'Close');
  await captureScreen('shopping-picker-empty');
});

defineScene('my platters', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday' });
  await getControl(page, 'Select').waitFor();
  await captureScreen('platters');
  await pressControl(page, 'More for Sunday brunch');
  await captureScreen('platters-menu');
  await pressControl(page, 'Delete');
  await captureScreen('platters-delete');
  await pressControl(page, 'Cancel');
  await swipeLeft(page, getControl(page, /^Garden wedding/));
  await captureScreen('platters-swipe');
  await page.getByRole('searchbox').fill('barbecue');
  await captureScreen('platters-no-match');
  await pressControl(page, 'Clear filters');
  await pressControl(page, 'Select');
  await pressControl(page, /^Sunday brunch/, 'checkbox');
  await captureScreen('platters-select');
  await pressControl(page, 'Add to shopping list');
  await captureScreen('shopping-picker');
  await pressControl(page, 'New list');
  await captureScreen('shopping-name');
});

defineScene('duplicate', async (page, captureScreen) => {
  await openApp(page, { sample: 'everyday' });
  await pressControl(page, 'More for Sunday brunch');
  await pressControl(page, 'Duplicate');
  await captureScreen('platters-duplicated');
});

defineScene('extreme values', async (page, captureScreen) => {
  await openApp(page, { sample: 'extreme' });
  await pressControl(page, /^Annual/);
  await pressControl(page, 'Guests: decrease');
  await openApp(page);
  await getControl(page, 'Continue').waitFor();
  await captureScreen('platters-extreme-recovered');
});
