import { buildDesign, buildZones } from '@/domain/__tests__/fruitFixtures';
import { buildPrepPlan } from '@/domain/prepPlan';

import { renderKitchenSheet } from '../kitchenSheet';
import { buildPrepContent } from '../prepContent';
import { buildDocumentContext, ESCAPED_MARKUP_NAME, MARKUP_NAME, stripTags } from './documentFixtures';

const context = buildDocumentContext({ yieldPct: 50 });
const prepByFruitId = {
  grape: { stage: 'dayBefore', cut: 'Small clusters', ripeningDays: null, browns: false, cautions: [] },
  kiwi: { stage: 'onTheDay', cut: 'Rounds', ripeningDays: { min: 3, max: 5 }, browns: true, cautions: ['medicines'] },
};
const zones = buildZones([
  ['grape', 30],
  ['kiwi', 40],
  ['grape', 30],
]);

function buildContent(overrides = {}) {
  const design = buildDesign('Brunch', { zones, ...overrides });
  return buildPrepContent(buildPrepPlan(design, context.fruitsById, prepByFruitId), design.units, context);
}

function renderSheet(overrides = {}) {
  const design = buildDesign('Brunch', { zones, ...overrides });
  return renderKitchenSheet({ design, content: buildContent(design), ringBase64Png: 'ab+/cd==' }, context);
}

describe('buildPrepContent', () => {
  test.each([
    [10, 'metric', 'One 30 cm tray', '1,000 g of cut fruit'],
    [10, 'imperial', 'One 12-inch tray', '2 lb 3 oz of cut fruit'],
    [60, 'metric', '2 × 46 cm trays', '3,000 g of cut fruit on each'],
  ])('describes the trays for %i guests in %s as %j', (guestCount, units, traysTitle, traysDetails) => {
    expect(buildContent({ guestCount, units })).toMatchObject({ traysTitle, traysDetails });
  });

  test('lists the units to ripen, then each stage with its cuts and edible weights', () => {
    expect(buildContent().sections).toMatchObject([
      {
        title: 'Buy early to ripen',
        rows: [{ name: 'Kiwi', instruction: 'If firm, 3 to 5 days on the counter', amount: '4 kiwis' }],
      },
      { title: 'The day before', rows: [{ name: 'Grapes', instruction: 'Small clusters', amount: '600 g' }] },
      { title: 'On the day', rows: [{ name: 'Kiwi', instruction: 'Rounds', amount: '400 g' }] },
    ]);
  });

  test.each([
    [10, null],
    [60, '1,800 g a tray'],
  ])('gives %i guests the weight for each tray as %j', (guestCount, expected) => {
    expect(buildContent({ guestCount }).sections[1].rows[0].amountPerTray).toBe(expected);
  });

  test('names the fruit in each note', () => {
    expect(buildContent().notes).toMatchObject([
      { kind: 'browning', text: expect.stringMatching(/^Dip the cut kiwi for/) },
      { kind: 'safety' },
      { kind: 'caution', text: expect.stringMatching(/^Kiwi can interfere/) },
    ]);
  });

  test('omits the sections and notes that do not apply', () => {
    expect(buildContent({ zones: buildZones([['grape', 100]]) })).toMatchObject({
      sections: [{ title: 'The day before' }],
      notes: [{ kind: 'safety' }],
    });
  });

  test.each([
    ['metric', '2 hours, or 1 hour above 32\u00A0°C'],
    ['imperial', '2 hours, or 1 hour above 90\u00A0°F'],
  ])('gives the time limit in %s as %j', (units, expected) => {
    expect(buildContent({ units }).notes.find((note) => note.kind === 'safety').text).toContain(expected);
  });
});

describe('renderKitchenSheet', () => {
  test.each([
    ['the event and the trays', 'Brunch 10 guests · June · One 30 cm tray · 1,000 g of cut fruit'],
    ['one purchase row for each fruit', 'Grapes 60% 1,200 g 3 bunches Kiwi 40% 400 g 4 kiwis'],
    ['the prep steps', 'The day before cut weight Grapes Small clusters 600 g'],
    ['the notes', 'Stop browning. Dip the cut kiwi'],
  ])('prints %s', (_description, expectedText) => {
    expect(stripTags(renderSheet({ eventMonth: 6 }))).toContain(expectedText);
  });

  test('embeds the ring image', () => {
    expect(renderSheet()).toContain('src="data:image/png;base64,ab+/cd=="');
  });

  test('escapes the name of the platter once', () => {
    const page = renderSheet({ name: MARKUP_NAME });

    expect(page).toContain(ESCAPED_MARKUP_NAME);
    expect(page).not.toContain('<b>');
  });
});
