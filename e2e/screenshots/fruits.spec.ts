import { defineScene, scrollDown } from './defineScene';
import { openApp, openTab, pressControl } from '../support/actions';

defineScene('fruit catalog', async (page, captureScreen) => {
  await openApp(page);
  await openTab(page, 'Fruits');
  await captureScreen('fruits');
  await page.getByRole('searchbox').fill('durian');
  await captureScreen('fruits-no-match');
  await page.getByRole('searchbox').fill('fig');
  await pressControl(page, /^Figs ·/);
  await captureScreen('fruits-detail');
  await scrollDown(page);
  await captureScreen('fruits-detail-end');
  await pressControl(page, /^My shop’s size and price/);
  await captureScreen('fruits-shop-unit');
  await page.getByRole('textbox', { name: /^Weight/ }).fill('0');
  await page.getByRole('textbox', { name: /^Price/ }).fill('1,299');
  await pressControl(page, 'Save');
  await captureScreen('fruits-shop-unit-invalid');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard');
  await pressControl(page, 'Honey');
  await captureScreen('fruits-pairing');
});

defineScene('filters and prices', async (page, captureScreen) => {
  await openApp(page, { sample: 'extreme' }, '/settings');
  await pressControl(page, 'Imperial', 'radio');
  await openTab(page, 'Fruits');
  await scrollDown(page, 1400);
  await captureScreen('fruits-scrolled');
  await pressControl(page, 'In season now', 'checkbox');
  await pressControl(page, 'Berry', 'checkbox');
  await captureScreen('fruits-filtered');
  await pressControl(page, /^Strawberries ·/);
  await pressControl(page, /^My shop’s size and price/);
  await captureScreen('fruits-shop-unit-priced');
});
