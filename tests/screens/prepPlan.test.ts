import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { buildPlatter, GARDEN_PARTY } from '../support/fixtures';
import { launchStudio } from '../support/launchApp';
import { loadImages } from '../support/nativeEvents';
import { getTextGroup, getTexts } from '../support/queries';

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

    expect(getTextGroup('2 × 51 cm trays')).toContain('3,750 g of cut fruit on each');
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

  test('says how to stop browning', async () => {
    await launchPrepPlan(buildPlatter({ sharesByFruitId: { pear: 50, grape: 50 } }));

    expect(screen.getByText(/^Dip the cut pears for /)).toBeOnTheScreen();
  });

  test('says how long cut fruit may stay out', async () => {
    await launchPrepPlan(GARDEN_PARTY);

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
});
