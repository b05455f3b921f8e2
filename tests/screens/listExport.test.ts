import { screen } from '@testing-library/react-native';

import { doubleTapButton, pressButton, pressCheckbox } from '../support/actions';
import { buildPlatter, GARDEN_PARTY, OFFICE_LUNCH } from '../support/fixtures';
import { addTextItem, chooseMenuItem, typeStepperValue } from '../support/flows';
import { launchList } from '../support/launchApp';

describe('"Share list"', () => {
  test('shares plain text with quantities and sizes, without items at 0', async () => {
    const { services } = await launchList([GARDEN_PARTY, OFFICE_LUNCH]);
    await typeStepperValue('Kiwi quantity: 8', '0');
    await pressCheckbox('Oranges');
    await addTextItem('Mint');

    await pressButton('Share list');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Weekend shop\n\n☐ Red grapes: 2 bunches (500 g each)\n☑ Oranges: 3 oranges (about 210 g each)\n☐ Mint: 1',
    );
  });

  test('opens one share sheet for a double tap', async () => {
    const { services } = await launchList();

    await doubleTapButton('Share list');

    expect(services.sharing.shareText).toHaveBeenCalledTimes(1);
  });

  test('reports a failure', async () => {
    const { services } = await launchList();
    services.sharing.shareText.mockRejectedValue(new Error('Share sheet failed'));

    await pressButton('Share list');

    expect(screen.getByText('Couldn’t share the list.')).toBeOnTheScreen();
  });
});

describe('"Print or PDF"', () => {
  test('prints markup in the names of platters and items as typed', async () => {
    const { services } = await launchList([buildPlatter({ name: '<b>Tom & Jerry</b>' })]);
    await addTextItem('<i>Mint</i>');

    await chooseMenuItem('Weekend shop', 'Print or PDF');

    const [html] = services.printHtml.mock.lastCall;
    expect(html).toContain('&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;');
    expect(html).toContain('&lt;i&gt;Mint&lt;/i&gt;');
  });

  test('prints a checkbox for each item', async () => {
    const { services } = await launchList();
    await pressCheckbox('Kiwi');

    await chooseMenuItem('Weekend shop', 'Print or PDF');

    const [html] = services.printHtml.mock.lastCall;
    expect([...html.matchAll(/class="checkbox">(.*?)</g)].map(([, mark]) => mark)).toEqual(['', '✓']);
  });

  test('reports a failure', async () => {
    const { services } = await launchList();
    services.printHtml.mockRejectedValue(new Error('No print service'));

    await chooseMenuItem('Weekend shop', 'Print or PDF');

    expect(screen.getByText('Couldn’t open the print dialog.')).toBeOnTheScreen();
  });
});
