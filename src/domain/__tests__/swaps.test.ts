import { findSwapSuggestions, swapOutOfSeasonZones } from '../swaps';
import { buildFruit, buildZones, indexFruits } from './fruitFixtures';

const JANUARY = 1;
const JULY = 7;

const otherFruits = [
  ...['apple', 'banana', 'kiwi', 'mango', 'orange', 'pear'].map((id) => buildFruit(id)),
  buildFruit('lime', { role: 'garnish' }),
  buildFruit('fig', { seasonMonths: [JULY], pairsWith: ['apple', 'pear'] }),
  buildFruit('redcurrant', { category: 'berry', role: 'garnish' }),
  buildFruit('blueberry', { category: 'berry' }),
  buildFruit('raspberry', { category: 'berry' }),
  buildFruit('blackberry', { category: 'berry', seasonMonths: [JULY] }),
];

/** No other fruit shares its category. */
function buildPeach(pairsWith) {
  return buildFruit('peach', { category: 'stone', seasonMonths: [JULY], pairsWith });
}

function buildStrawberry(pairsWith) {
  return buildFruit('strawberry', { category: 'berry', seasonMonths: [JULY], pairsWith });
}

describe('findSwapSuggestions', () => {
  function findSuggestions(fruit, { ringFruitIds = [], month = JANUARY } = {}) {
    return findSwapSuggestions(fruit, { fruitsById: indexFruits([fruit, ...otherFruits]), month, ringFruitIds });
  }

  function findSuggestedIds(fruit, options) {
    return findSuggestions(fruit, options).map((suggestion) => suggestion.fruit.id);
  }

  test('lists pairings in their order, then the same category', () => {
    const suggestions = findSuggestions(buildStrawberry(['pear', 'kiwi']));

    expect(suggestions.map(({ fruit, reason }) => [fruit.id, reason])).toEqual([
      ['pear', 'pairing'],
      ['kiwi', 'pairing'],
      ['blueberry', 'category'],
      ['raspberry', 'category'],
      ['redcurrant', 'category'],
    ]);
  });

  test('omits out-of-season fruit', () => {
    expect(findSuggestedIds(buildPeach(['fig', 'kiwi']))).toEqual(['kiwi']);
  });

  test('lists a pairing of the same category once', () => {
    expect(findSuggestedIds(buildStrawberry(['raspberry']))).toEqual(['raspberry', 'blueberry', 'redcurrant']);
  });

  test('never suggests the fruit itself', () => {
    expect(findSuggestedIds(buildStrawberry([]), { month: JULY })).not.toContain('strawberry');
  });

  test('returns at most 5', () => {
    const peach = buildPeach(['apple', 'banana', 'kiwi', 'mango', 'orange', 'pear']);

    expect(findSuggestedIds(peach)).toEqual(['apple', 'banana', 'kiwi', 'mango', 'orange']);
  });

  test('puts garnish last within each group', () => {
    expect(findSuggestedIds(buildStrawberry(['lime', 'kiwi']))).toEqual([
      'kiwi',
      'lime',
      'blueberry',
      'raspberry',
      'redcurrant',
    ]);
  });

  test('puts fruit on the ring last within each group', () => {
    const suggestedIds = findSuggestedIds(buildStrawberry(['kiwi', 'pear']), { ringFruitIds: ['kiwi', 'blueberry'] });

    expect(suggestedIds).toEqual(['pear', 'kiwi', 'raspberry', 'redcurrant', 'blueberry']);
  });

  test('returns nothing when no candidate is in season', () => {
    expect(findSuggestedIds(buildPeach(['fig']))).toEqual([]);
  });
});

describe('swapOutOfSeasonZones', () => {
  function swapFruitIds(fruit, fruitIds) {
    const zones = buildZones(fruitIds.map((fruitId) => [fruitId, 10]));
    return swapOutOfSeasonZones(zones, indexFruits([fruit, ...otherFruits]), JANUARY).map(({ fruitId }) => fruitId);
  }

  test('keeps zone ids and shares', () => {
    const zones = buildZones([
      ['peach', 35],
      ['apple', 65],
    ]);

    const swappedZones = swapOutOfSeasonZones(zones, indexFruits([buildPeach(['kiwi']), ...otherFruits]), JANUARY);

    expect(swappedZones).toEqual([
      { id: 'zone-0', fruitId: 'kiwi', sharePct: 35 },
      { id: 'zone-1', fruitId: 'apple', sharePct: 65 },
    ]);
  });

  test('selects a main fruit that is not on the ring', () => {
    expect(swapFruitIds(buildPeach(['lime', 'apple', 'kiwi']), ['peach', 'apple'])).toEqual(['kiwi', 'apple']);
  });

  test('looks past the first 5 suggestions', () => {
    const pairedIds = ['apple', 'banana', 'kiwi', 'mango', 'orange'];

    const [replacementId] = swapFruitIds(buildStrawberry(pairedIds), ['strawberry', ...pairedIds]);

    expect(replacementId).toBe('blueberry');
  });

  test('gives two fruits different replacements', () => {
    expect(swapFruitIds(buildPeach(['apple']), ['peach', 'fig'])).toEqual(['apple', 'pear']);
  });

  test('gives all zones of one fruit the same replacement', () => {
    expect(swapFruitIds(buildPeach(['kiwi', 'pear']), ['peach', 'apple', 'peach'])).toEqual(['kiwi', 'apple', 'kiwi']);
  });

  test('prefers a repeated main fruit to a garnish', () => {
    expect(swapFruitIds(buildPeach(['lime', 'apple']), ['peach', 'apple'])).toEqual(['apple', 'apple']);
  });

  test('selects a garnish when it is the only suggestion', () => {
    expect(swapFruitIds(buildPeach(['lime']), ['peach'])).toEqual(['lime']);
  });

  test('keeps a fruit that has no suggestion', () => {
    expect(swapFruitIds(buildPeach([]), ['peach'])).toEqual(['peach']);
  });

  test('keeps an empty zone', () => {
    expect(swapFruitIds(buildPeach(['kiwi']), [null, 'peach'])).toEqual([null, 'kiwi']);
  });
});
