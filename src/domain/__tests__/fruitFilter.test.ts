import { filterFruits, sortByPairing } from '../fruitFilter';
import { buildFruit } from './fruitFixtures';

const JANUARY = 1;

const fruits = [
  buildFruit('cherry', { category: 'stone', seasonMonths: [6] }),
  buildFruit('apple', { category: 'pome', pairingTags: ['honey'] }),
  buildFruit('peach', { category: 'stone', seasonMonths: [7], pairsWith: ['fig'] }),
  buildFruit('pear', { category: 'pome' }),
  buildFruit('fig', { seasonMonths: [8], pairsWith: ['pear'], pairingTags: ['honey'] }),
];

describe('filterFruits', () => {
  function filterFruitIds(filter) {
    const emptyFilter = { query: '', inSeasonMonth: null, category: null, pairing: null };
    return filterFruits(fruits, { ...emptyFilter, ...filter }).map(({ id }) => id);
  }

  test('returns all fruits in order for an empty filter', () => {
    expect(filterFruitIds({})).toEqual(['cherry', 'apple', 'peach', 'pear', 'fig']);
  });

  test('filters by query', () => {
    expect(filterFruitIds({ query: 'pea' })).toEqual(['peach', 'pear']);
  });

  test('filters by season', () => {
    expect(filterFruitIds({ inSeasonMonth: JANUARY })).toEqual(['apple', 'pear']);
  });

  test('filters by category', () => {
    expect(filterFruitIds({ category: 'stone' })).toEqual(['cherry', 'peach']);
  });

  test('filters by flavor', () => {
    expect(filterFruitIds({ pairing: { kind: 'flavor', tag: 'honey' } })).toEqual(['apple', 'fig']);
  });

  test('lists the fruit of a pairing first, then the fruits that pair with it in either direction', () => {
    expect(filterFruitIds({ pairing: { kind: 'fruit', fruitId: 'fig' } })).toEqual(['fig', 'peach', 'pear']);
  });

  test('keeps the pairings of a fruit that another filter removes', () => {
    expect(filterFruitIds({ pairing: { kind: 'fruit', fruitId: 'fig' }, inSeasonMonth: JANUARY })).toEqual(['pear']);
  });

  test('returns nothing for a pairing with an unknown fruit', () => {
    expect(filterFruitIds({ pairing: { kind: 'fruit', fruitId: 'durian' } })).toEqual([]);
  });

  test('combines a query with a category', () => {
    expect(filterFruitIds({ query: 'pea', category: 'pome' })).toEqual(['pear']);
  });
});

describe('sortByPairing', () => {
  test('orders paired fruit, other fruit and ring fruit, each with in-season fruit first', () => {
    const sortedFruits = sortByPairing(fruits, ['fig'], JANUARY);

    expect(sortedFruits.map(({ id }) => id)).toEqual(['pear', 'peach', 'apple', 'cherry', 'fig']);
  });

  test('sorts stably by season for an empty ring', () => {
    const sortedFruits = sortByPairing(fruits, [], JANUARY);

    expect(sortedFruits.map(({ id }) => id)).toEqual(['apple', 'pear', 'cherry', 'peach', 'fig']);
  });
});
