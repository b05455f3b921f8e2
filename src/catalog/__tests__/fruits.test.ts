import { z } from 'zod/mini';

import { FRUIT_CATEGORIES } from '@/domain/fruit';
import { CAUTIONS, PREP_STAGES } from '@/domain/prepPlan';
import { isInSeason, MONTHS } from '@/domain/seasons';
import { REGIONS } from '@/domain/settings';
import { findSwapSuggestions } from '@/domain/swaps';

import { bundledCatalog } from '../bundledCatalog';
import { indexRegionFruits } from './catalogFixtures';

const { fruits, regionalFruits, prepByFruitId } = bundledCatalog;
const fruitIds = fruits.map(({ id }) => id);

function createTextSchema(maxLength) {
  return z.string().check(z.minLength(1), z.maxLength(maxLength));
}

function createUniqueArraySchema(itemSchema, minLength) {
  const hasNoRepeats = (items) => new Set(items).size === items.length;
  return z.array(itemSchema).check(z.minLength(minLength), z.refine(hasNoRepeats));
}

const regionalFields = {
  seasonMonths: createUniqueArraySchema(z.literal(MONTHS), 1),
  unitLabel: z.enum(['each', 'punnet', 'bunch']),
  unitWeightG: z.int().check(z.positive()),
};

const fruitSchema = z.strictObject({
  ...regionalFields,
  id: z.string().check(z.regex(/^[a-z]+(-[a-z]+)*$/)),
  name: createTextSchema(15),
  aliases: createUniqueArraySchema(createTextSchema(20), 0),
  countNoun: z.strictObject({ one: createTextSchema(12), other: createTextSchema(12) }),
  category: z.enum(FRUIT_CATEGORIES),
  role: z.enum(['main', 'garnish']),
  colorHex: z.string().check(z.regex(/^#[0-9A-F]{6}$/)),
  isSoldAllYear: z.boolean(),
  yieldPct: z.int().check(z.positive(), z.lte(100)),
  portionGPerGuest: z.int().check(z.positive()),
  pairingTags: createUniqueArraySchema(createTextSchema(14).check(z.lowercase()), 3),
  pairsWith: createUniqueArraySchema(z.enum(fruitIds), 4),
  tip: createTextSchema(140),
});

const prepSchema = z.strictObject({
  stage: z.enum(PREP_STAGES),
  cut: createTextSchema(40),
  ripeningDays: z.nullable(
    z.strictObject({ min: z.int().check(z.positive()), max: z.int() }).check(z.refine(({ min, max }) => min < max)),
  ),
  browns: z.boolean(),
  cautions: createUniqueArraySchema(z.enum(CAUTIONS), 0),
});

function listIssues(schema, value) {
  return schema.safeParse(value).error?.issues ?? [];
}

describe('fruits', () => {
  test('there are 44', () => {
    expect(fruits).toHaveLength(44);
  });

  test.each(['id', 'name', 'colorHex', 'tip'])('each has a unique %s', (fieldName) => {
    expect(new Set(fruits.map((fruit) => fruit[fieldName])).size).toBe(44);
  });

  test('each has valid fields', () => {
    expect(listIssues(z.array(fruitSchema), fruits)).toEqual([]);
  });

  test('none pairs with itself', () => {
    expect(fruits.filter(({ id, pairsWith }) => pairsWith.includes(id))).toEqual([]);
  });

  test('a portion is 125 g for main fruit and 30 to 50 g for garnish', () => {
    const hasValidPortion = ({ role, portionGPerGuest }) =>
      role === 'main' ? portionGPerGuest === 125 : portionGPerGuest >= 30 && portionGPerGuest <= 50;

    expect(fruits.filter((fruit) => !hasValidPortion(fruit))).toEqual([]);
  });
});

describe('flavor tags', () => {
  const tags = fruits.flatMap(({ pairingTags }) => pairingTags);

  test('none names a catalog fruit', () => {
    const fruitNames = fruits.flatMap(({ name, countNoun, aliases }) => [
      name.toLowerCase(),
      countNoun.one,
      ...aliases,
    ]);

    expect(tags.filter((tag) => fruitNames.includes(tag))).toEqual([]);
  });

  test('each is shared by two or more fruits', () => {
    expect(tags.filter((tag) => tags.indexOf(tag) === tags.lastIndexOf(tag))).toEqual([]);
  });
});

describe('regions', () => {
  test('Europe and Australia have valid values for every fruit', () => {
    const regionSchema = z.record(z.enum(fruitIds), z.strictObject(regionalFields));

    expect(listIssues(z.record(z.enum(['europe', 'australia-nz']), regionSchema), regionalFruits)).toEqual([]);
  });

  test.each([
    ['australia-nz', true],
    ['europe', false],
  ])('cherries are in season in January in %s: %s', (region, expected) => {
    expect(isInSeason(indexRegionFruits(region).get('cherry'), 1)).toBe(expected);
  });

  test.each(REGIONS)('grapes are a 500 g bunch in %s', (region) => {
    expect(indexRegionFruits(region).get('grape')).toMatchObject({ unitLabel: 'bunch', unitWeightG: 500 });
  });

  test.each(REGIONS)(
    'every out-of-season fruit has a main fruit as a swap suggestion in every month in %s',
    (region) => {
      const fruitsById = indexRegionFruits(region);
      const hasMainSuggestion = (fruit, month) =>
        findSwapSuggestions(fruit, { fruitsById, month, ringFruitIds: [] }).some(
          (suggestion) => suggestion.fruit.role === 'main',
        );

      const failures = [...fruitsById.values()].flatMap((fruit) =>
        MONTHS.filter((month) => !isInSeason(fruit, month) && !hasMainSuggestion(fruit, month)).map(
          (month) => `${fruit.id} in month ${month}`,
        ),
      );

      expect(failures).toEqual([]);
    },
  );
});

describe('prep data', () => {
  test('every fruit has a valid entry', () => {
    expect(listIssues(z.record(z.enum(fruitIds), prepSchema), prepByFruitId)).toEqual([]);
  });

  test.each([
    ['grape', 'choking'],
    ['cherry', 'choking'],
    ['kiwi', 'latexAllergy'],
    ['peach', 'pollenAllergy'],
    ['grapefruit', 'medicines'],
    ['pomelo', 'medicines'],
    ['star-fruit', 'kidneyDisease'],
  ])('%s has the caution %s', (fruitId, caution) => {
    expect(prepByFruitId[fruitId].cautions).toContain(caution);
  });
});
