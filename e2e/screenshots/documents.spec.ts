import { readFileSync } from 'node:fs';

import { downloadWith, openApp, pickBackupFile, pressControl } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { buildBackupText } from '../support/generatedData';

const OUTPUT_DIRECTORY = 'dist/screenshots/documents';

test.use({ deviceScaleFactor: 1 });

async function printToPdf(page, name) {
  const download = await downloadWith(page, 'Print or PDF');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(readFileSync(await download.path(), 'utf8'));
  await documentPage.pdf({ path: `${OUTPUT_DIRECTORY}/${name}.pdf`, format: 'Letter' });
  return documentPage;
}

test('kitchen sheet and shared image of 12 zones', async ({ page }) => {
  await openApp(page, { sample: 'extreme' });
  await pressControl(page, /^Annual/);
  await (await downloadWith(page, 'Share image')).saveAs(`${OUTPUT_DIRECTORY}/shared-image.png`);
  await pressControl(page, /^Prep plan/);

  const documentPage = await printToPdf(page, 'kitchen-sheet');

  await expect(documentPage.getByRole('cell', { name: /^\d%$/ })).toHaveCount(12);
});

test('shopping list of 44 items', async ({ page }) => {
  await openApp(page, {}, '/your-data');
  await pickBackupFile(page, buildBackupText(1).replace('44 items', '<b>Tom & Jerry</b>'));
  await pressControl(page, 'Restore');
  await page.getByRole('alert').waitFor();
  await openApp(page, {}, '/shopping');
  await pressControl(page, /^<b>Tom/);
  await pressControl(page, /^More for/);

  const documentPage = await printToPdf(page, 'shopping-list');

  await expect(documentPage.getByRole('heading')).toHaveText('<b>Tom & Jerry</b>');
});
