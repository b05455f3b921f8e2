import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressTab } from '../support/actions';
import { buildList, buildPlatter, OFFICE_LUNCH } from '../support/fixtures';
import {
  addTextItem,
  chooseMenuItem,
  eraseAllData,
  exportBackup,
  openYourData,
  renamePlatter,
  restoreBackup,
} from '../support/flows';
import { launchApp, launchList, launchStudio } from '../support/launchApp';
import { loadImages } from '../support/nativeEvents';
import { getButton, getHeading, getPlatterNames, getTexts } from '../support/queries';

describe.each([
  ['emoji and Arabic', '🍓👩🏽‍🍳 حفلة الفواكه'],
  ['quotes, wildcards and slashes', `Jo's "100%" a_b c/d\\e`],
  ['interpolation syntax', '{{count}} {{name}} $t(common.save) $&'],
])('a name with %s', (_characters, name) => {
  const platter = buildPlatter({ name });

  test('is saved intact', async () => {
    const { restartApp } = await launchStudio();
    await renamePlatter(name);

    await pressButton('Save');
    await restartApp();

    expect(getPlatterNames()).toEqual([name]);
  });

  test('is intact in the leave guard', async () => {
    await launchStudio();
    await renamePlatter(name);

    await pressTab('My Platters');

    expect(screen.getByText(`“${name}” has unsaved changes.`)).toBeOnTheScreen();
  });

  test('is found by search', async () => {
    await launchApp({ platters: [platter, OFFICE_LUNCH] });

    await enterText('Search by name', name);

    expect(getPlatterNames()).toEqual([name]);
  });

  test('is intact in the confirmation of a deletion', async () => {
    await launchApp({ platters: [platter], shoppingLists: [buildList([platter], name)] });

    await chooseMenuItem(name, 'Delete');

    expect(getHeading(`Delete “${name}”?`)).toBeOnTheScreen();
    expect(screen.getByText(`It is used by “${name}”.`, { exact: false })).toBeOnTheScreen();
  });

  test('is shared intact as a text item', async () => {
    const { services } = await launchList();
    await addTextItem(name);
    await pressButton(`${name} quantity: increase`);

    await pressButton('Share list');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(`☐ ${name}: 2`));
  });

  test('is printed intact', async () => {
    const { services } = await launchList([platter]);

    await chooseMenuItem('Weekend shop', 'Print or PDF');

    const [html] = services.printHtml.mock.lastCall;
    expect(html.replaceAll('&quot;', '"').replaceAll('&#39;', "'").replaceAll('&amp;', '&')).toContain(name);
  });

  test('is restored intact', async () => {
    const { services } = await launchApp({ platters: [platter], url: '/your-data' });
    const text = await exportBackup(services);
    await eraseAllData();
    await openYourData();

    await restoreBackup(services, text);
    await pressButton('Back');
    await pressTab('My Platters');

    expect(getPlatterNames()).toEqual([name]);
  });
});

test.each(['%', '_'])('a search for "%s" matches only that character', async (query) => {
  await launchApp({ platters: [buildPlatter({ name: '50% off_cuts' }), OFFICE_LUNCH] });

  await enterText('Search by name', query);

  expect(getPlatterNames()).toEqual(['50% off_cuts']);
});

test('a pasted line break becomes a space', async () => {
  await launchStudio();

  await renamePlatter('Harvest\r\ntable');

  expect(getTexts(getButton(/^Rename /))).toEqual(['Harvest table']);
});

test('the file name of a shared image has no path characters', async () => {
  const { services } = await launchStudio(buildPlatter({ name: '../50/50 "mix"' }));

  await pressButton('Share image');
  await loadImages();

  expect(services.sharing.shareFile.mock.lastCall[0].fileName).toBe('Rondelle 50 50 mix.png');
});
