import { minimizeSurplus } from '@/domain/minimizeSurplus';
import { sumNumbers } from '@/domain/numbers';
import { isInSeason, MONTHS } from '@/domain/seasons';
import { REGIONS } from '@/domain/settings';
import { calculateSurplusWeightG } from '@/domain/surplus';
import { swapOutOfSeasonZones } from '@/domain/swaps';

import { bundledCatalog } from '../bundledCatalog';
import { buildTemplateZones, indexRegionFruits } from './catalogFixtures';

/** Strawberries and raspberries are about 35 apart, and oranges and pineapple about 78. */
const MIN_NEIGHBOR_RGB_DISTANCE = 100;

const { templates } = bundledCatalog;

function calculateRgbDistance(firstHex, secondHex) {
  const parseChannel = (colorHex, offset) => parseInt(colorHex.slice(offset, offset + 2), 16);
  return Math.hypot(...[1, 3, 5].map((offset) => parseChannel(firstHex, offset) - parseChannel(secondHex, offset)));
}

test.each(['id', 'occasion'])('the four occasions each appear once as the %s', (fieldName) => {
  expect(templates.map((template) => template[fieldName])).toEqual(['brunch', 'picnic', 'holiday', 'wedding']);
});

describe.each(templates)('the $id template', (template) => {
  const northAmericanFruitsById = indexRegionFruits('north-america');
  const zones = template.zones.map((zone) => ({ ...zone, fruit: northAmericanFruitsById.get(zone.fruitId) }));

  test('has 5 to 8 zones', () => {
    expect(zones.length).toBeGreaterThanOrEqual(5);
    expect(zones.length).toBeLessThanOrEqual(8);
  });

  test('refers only to catalog fruits', () => {
    expect(zones.filter(({ fruit }) => !fruit)).toEqual([]);
  });

  test('has shares that total 100', () => {
    expect(sumNumbers(zones.map(({ sharePct }) => sharePct))).toBe(100);
  });

  test('has whole-number shares of 5 or more', () => {
    expect(zones.filter(({ sharePct }) => !Number.isInteger(sharePct) || sharePct < 5)).toEqual([]);
  });

  test('gives garnish at most 10%', () => {
    expect(zones.filter(({ fruit, sharePct }) => fruit.role === 'garnish' && sharePct > 10)).toEqual([]);
  });

  test('has contrasting neighbors, the last and first zones included', () => {
    const lowContrastZones = zones.filter(
      ({ fruit }, index) =>
        calculateRgbDistance(fruit.colorHex, zones.at(index - 1).fruit.colorHex) < MIN_NEIGHBOR_RGB_DISTANCE,
    );

    expect(lowContrastZones.map(({ fruitId }) => fruitId)).toEqual([]);
  });

  describe.each(REGIONS)('after swapping all zones in %s', (region) => {
    const fruitsById = indexRegionFruits(region);

    function swapFruits(month) {
      return swapOutOfSeasonZones(buildTemplateZones(template), fruitsById, month).map(({ fruitId }) =>
        fruitsById.get(fruitId),
      );
    }

    test('is wholly in season in every month', () => {
      expect(MONTHS.filter((month) => swapFruits(month).some((fruit) => !isInSeason(fruit, month)))).toEqual([]);
    });

    test('repeats no fruit in any month', () => {
      expect(MONTHS.filter((month) => new Set(swapFruits(month)).size < zones.length)).toEqual([]);
    });

    test('gains no garnish in any month', () => {
      const isNewGarnish = (fruit, index) => fruit.role === 'garnish' && fruit.id !== zones[index].fruitId;

      expect(MONTHS.filter((month) => swapFruits(month).some(isNewGarnish))).toEqual([]);
    });
  });
});

test.each([
  ['brunch', 'north-america', 5],
  ['picnic', 'north-america', 7],
  ['holiday', 'north-america', 12],
  ['wedding', 'north-america', 9],
  ['picnic', 'europe', 8],
  ['holiday', 'europe', 10],
  ['wedding', 'europe', 8],
  ['brunch', 'australia-nz', 3],
  ['picnic', 'australia-nz', 1],
  ['holiday', 'australia-nz', 5],
  ['wedding', 'australia-nz', 2],
])('the %s template is wholly in season in %s in month %i', (templateId, region, month) => {
  const fruitsById = indexRegionFruits(region);
  const { zones } = templates.find(({ id }) => id === templateId);

  expect(zones.filter(({ fruitId }) => !isInSeason(fruitsById.get(fruitId), month))).toEqual([]);
});

test.each(REGIONS)('trimming removes three quarters of the total surplus at 6 to 12 guests in %s', (region) => {
  const fruitsById = indexRegionFruits(region);
  const platters = templates.flatMap((template) =>
    [6, 8, 10, 12].map((guestCount) => ({ guestCount, portionPct: 100, zones: buildTemplateZones(template) })),
  );

  const originalSurplusG = sumNumbers(platters.map((platter) => calculateSurplusWeightG(platter, fruitsById)));
  const trimmedSurplusG = sumNumbers(platters.map((platter) => minimizeSurplus(platter, fruitsById).surplusWeightG));

  expect(trimmedSurplusG / originalSurplusG).toBeLessThanOrEqual(0.25);
});
