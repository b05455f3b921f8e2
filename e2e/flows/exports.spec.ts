import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import {
  downloadWith,
  eraseAllData,
  getControl,
  openApp,
  openTab,
  pickBackupFile,
  pressControl,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

test('Share image exports an opaque PNG that is at least 1080 px wide', async ({ page }, testInfo) => {
  await openApp(page, { sample: 'everyday' });
  await pressControl(page, /^Garden wedding/);
  const imagePath = testInfo.outputPath('shared.png');

  await (await downloadWith(page, 'Share image')).saveAs(imagePath);

  expect(await sharp(imagePath).metadata()).toMatchObject({ format: 'png', width: 1170 });
  expect((await sharp(imagePath).stats()).isOpaque).toBe(true);
});

test('an exported backup restores the platters after all data is erased', async ({ page }) => {
  await openApp(page, { sample: 'everyday' }, '/your-data');
  const download = await downloadWith(page, /^Export a backup/);
  await eraseAllData(page);

  await pickBackupFile(page, readFileSync(await download.path()));
  await pressControl(page, 'Restore');

  await expect(page.getByRole('alert')).toContainText('Restored 4 platters and 3 shopping lists');
  await pressControl(page, 'Back');
  await openTab(page, 'My Platters');
  await expect(getControl(page, /^Garden wedding · 180 guests/)).toBeVisible();
});
