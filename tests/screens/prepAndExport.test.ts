import { screen } from '@testing-library/react-native';

import { pressButton, pressCheckbox } from '../support/actions';
import { buildPlatter, GARDEN_PARTY } from '../support/fixtures';
import { addTextItem, chooseMenuItem } from '../support/flows';
import { launchList, launchStudio } from '../support/launchApp';
import { getCapturedImages, getCapturedView, loadImages } from '../support/nativeEvents';
import { getButton, getTextGroup, getTexts } from '../support/queries';
import { advanceTime } from '../support/timers';

async function launchPrepPlan(platter) {
  const app = await launchStudio(platter);
  await pressButton('Prep plan');
  return app;
}

describe('the prep plan', () => {
  test('puts a small platter on one tray', async () => {
    await launchPrepPlan(GARDEN_PARTY);

    expect(getTextGroup('One 30 cm tray')).toContain('1,250 g of cut fruit');
    expect(screen.queryByText(/ a tray$/)).not.toBeOnTheScreen();
  });

  test('gives the weights for each of several trays', async () => {
    await launchPrepPlan(buildPlatter({ guestCount: 60 }));

    expect(getTextGroup('2 trays of 51 cm')).toContain('3,750 g of cut fruit on each');
    expect(getTextGroup('Red grapes', 4)).toEqual([
      'Red grapes',
      'Rinse, snip into sprigs, chill',
      '4,500 g',
      '2,250 g a tray',
    ]);
  });

  test('orders the work from ripening to serving', async () => {
    await launchPrepPlan(buildPlatter({ sharesByFruitId: { strawberry: 30, pear: 30, grape: 40 } }));

    const texts = screen.getAllByText(/^(Buy early|The day|On the day|Just before|Strawberries$|Pears$|Red grapes$)/);

    expect(texts.flatMap(getTexts)).toEqual([
      'Buy early to ripen',
      'Pears',
      'The day before',
      'Red grapes',
      'On the day',
      'Pears',
      'Just before serving',
      'Strawberries',
    ]);
  });

  test('has only the cautions that apply to the platter’s fruit', async () => {
    await launchPrepPlan(buildPlatter({ sharesByFruitId: { grapefruit: 80, 'star-fruit': 20 } }));

    const titles = screen.getAllByText(/^(Children under 5|Latex allergy|Pollen allergy|Medicines|Kidney disease)$/);

    expect(titles.flatMap(getTexts)).toEqual(['Medicines', 'Kidney disease']);
  });

  test('says how to stop browning and how long cut fruit may stay out', async () => {
    await launchPrepPlan(buildPlatter({ sharesByFruitId: { pear: 50, grape: 50 } }));

    expect(screen.getByText(/^Dip the cut pears for /)).toBeOnTheScreen();
    expect(screen.getByText(/2 hours, or 1 hour above 32 °C/)).toBeOnTheScreen();
  });
});

describe('printing', () => {
  test('the kitchen sheet has the ring, the quantities and the prep plan', async () => {
    const { services } = await launchPrepPlan(GARDEN_PARTY);

    await pressButton('Print or PDF');
    await loadImages();

    const [html] = services.printHtml.mock.lastCall;
    expect(html).toContain('src="data:image/png;base64,CAPTURED_PNG"');
    expect(html).toContain('2 bunches');
    expect(html).toContain('Rinse, snip into sprigs, chill');
  });

  test('a platter name with markup prints as typed', async () => {
    const { services } = await launchPrepPlan(buildPlatter({ name: '<b>Tom & Jerry</b>' }));

    await pressButton('Print or PDF');
    await loadImages();

    const [html] = services.printHtml.mock.lastCall;
    expect(html).toContain('&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  test('a shopping list prints markup in its platters and items as typed', async () => {
    const { services } = await launchList([buildPlatter({ name: '<b>Tom & Jerry</b>' })]);
    await addTextItem('<i>Mint</i>');

    await chooseMenuItem('Weekend shop', 'Print or PDF');

    const [html] = services.printHtml.mock.lastCall;
    expect(html).toContain('&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;');
    expect(html).toContain('&lt;i&gt;Mint&lt;/i&gt;');
  });

  test('a shopping list prints a checkbox for each item', async () => {
    const { services } = await launchList();
    await pressCheckbox('Kiwi');

    await chooseMenuItem('Weekend shop', 'Print or PDF');

    const [html] = services.printHtml.mock.lastCall;
    expect([...html.matchAll(/class="checkbox">(.*?)</g)].map(([, mark]) => mark)).toEqual(['', '✓']);
  });

  test('a failure is reported', async () => {
    const { services } = await launchList();
    services.printHtml.mockRejectedValue(new Error('No print service'));

    await chooseMenuItem('Weekend shop', 'Print or PDF');

    expect(screen.getByText('Couldn’t open the print dialog.')).toBeOnTheScreen();
  });
});

describe('"Share image"', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchStudio());
    await pressButton('Share image');
  });

  test('draws the name, the guests and the legend', () => {
    expect(getCapturedView()).toHaveTextContent(/^Garden party.*10 guests.*Red grapes.*60%.*Kiwi.*40%/);
  });

  test('shares one PNG named after the platter', async () => {
    await loadImages();

    expect(services.sharing.shareFile.mock.calls).toEqual([
      [{ fileName: 'Rondelle Garden party.png', format: 'png', content: 'CAPTURED_PNG', encoding: 'base64' }],
    ]);
  });

  test('waits for the last bitmap', async () => {
    const [slowImage, ...otherImages] = getCapturedImages();

    await loadImages(otherImages);
    expect(services.captureView).toHaveBeenCalledTimes(0);

    await loadImages([slowImage]);
    expect(services.captureView).toHaveBeenCalledTimes(1);
  });

  test('reports bitmaps that do not load within the timeout', async () => {
    await advanceTime(10_000);

    expect(screen.getByText('Couldn’t share the image.')).toBeOnTheScreen();
    expect(getButton('Share image')).toBeEnabled();
  });

  test('reports a failed capture', async () => {
    services.captureView.mockRejectedValue(new Error('Snapshot failed'));

    await loadImages();

    expect(screen.getByText('Couldn’t share the image.')).toBeOnTheScreen();
  });

  test('reports a failed share sheet, and Retry opens it again', async () => {
    services.sharing.shareFile.mockRejectedValueOnce(new Error('Share sheet failed'));
    await loadImages();
    expect(screen.getByText('Couldn’t share the image.')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
  });
});
