import { copyDesign, createBlankDesign, createDesignFromTemplate, extractDesign, findZoneProblem } from '../designs';
import { buildDesign, buildPlatter, createIdGenerator } from './fruitFixtures';

const settings = { defaultGuestCount: 24, units: 'imperial' };

test('a blank design has the default guests and units, and one empty zone', () => {
  expect(createBlankDesign({ name: 'New platter', fruitId: null }, settings, createIdGenerator())).toEqual({
    id: 'id-1',
    name: 'New platter',
    occasion: 'other',
    guestCount: 24,
    units: 'imperial',
    eventMonth: null,
    portionPct: 100,
    templateId: null,
    zones: [{ id: 'id-2', fruitId: null, sharePct: 100 }],
  });
});

describe('a design from a template', () => {
  const template = { id: 'wedding', occasion: 'wedding', name: 'Big day', zones: [{ fruitId: 'fig', sharePct: 100 }] };

  test('has the zones of the template and the default guests and units', () => {
    expect(createDesignFromTemplate(template, settings, createIdGenerator())).toMatchObject({
      name: 'Big day',
      occasion: 'wedding',
      templateId: 'wedding',
      guestCount: 24,
      units: 'imperial',
      zones: [{ id: expect.any(String), fruitId: 'fig', sharePct: 100 }],
    });
  });

  test('shares no zone object with the template', () => {
    createDesignFromTemplate(template, settings, createIdGenerator()).zones[0].sharePct = 50;

    expect(template.zones).toEqual([{ fruitId: 'fig', sharePct: 100 }]);
  });
});

test('a copy differs only in its name and ids', () => {
  const design = buildDesign('brunch', { guestCount: 24, eventMonth: 6, portionPct: 120 });

  expect(copyDesign(design, 'brunch copy', createIdGenerator())).toEqual({
    ...design,
    id: 'id-1',
    name: 'brunch copy',
    zones: [{ id: 'id-2', fruitId: 'grape', sharePct: 100 }],
  });
});

test('the design of a platter has no star and no timestamps', () => {
  expect(extractDesign(buildPlatter('brunch', { isFavorite: true }))).toEqual(buildDesign('brunch'));
});

test.each([
  ['kiwi', 40, null],
  ['kiwi', 30, { kind: 'underAllocated', differencePct: 10 }],
  ['kiwi', 45, { kind: 'overAllocated', differencePct: 5 }],
  [null, 40, { kind: 'emptyZone' }],
])('60 points of grape and a zone of %s at %i have the problem %j', (fruitId, sharePct, expected) => {
  const grapeZone = { fruitId: 'grape', sharePct: 60 };

  expect(findZoneProblem([grapeZone, { fruitId, sharePct }])).toEqual(expected);
});
