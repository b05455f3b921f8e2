import { searchFruits } from '@/domain/fruitSearch';

import { bundledCatalog } from '../bundledCatalog';

const { fruits } = bundledCatalog;

function searchFruitIds(query) {
  return searchFruits(fruits, query).map(({ id }) => id);
}

function listPrefixes(text) {
  return Array.from(text, (_, index) => text.slice(0, index + 1));
}

test('returns every fruit for a blank query', () => {
  expect(searchFruits(fruits, '  ')).toEqual(fruits);
});

test.each(['PAPAYA', 'papáya', '  papaya '])('ignores case, accents and outer spaces in "%s"', (query) => {
  expect(searchFruitIds(query)).toEqual(['papaya']);
});

test.each([
  ['strawberry', 'strawberry'],
  ['cherries', 'cherry'],
  ['peach', 'peach'],
  ['mangoes', 'mango'],
  ['mangos', 'mango'],
  ['kiwis', 'kiwi'],
  ['pineapples', 'pineapple'],
])('matches the singular or plural "%s" to %s', (query, fruitId) => {
  expect(searchFruitIds(query)[0]).toBe(fruitId);
});

test.each([
  ['rockmelon', 'cantaloupe'],
  ['pitaya', 'dragon-fruit'],
  ['mandarins', 'clementine'],
  ['carambola', 'star-fruit'],
])('matches the alias "%s" to %s', (query, fruitId) => {
  expect(searchFruitIds(query)).toEqual([fruitId]);
});

test.each([
  ['dragonfruit', 'dragon-fruit'],
  ['passion-fruit', 'passion-fruit'],
  ['water melon', 'watermelon'],
  ['grapes green', 'green-grape'],
])('ignores the word breaks and word order in "%s"', (query, fruitId) => {
  expect(searchFruitIds(query)).toEqual([fruitId]);
});

test('finds a fruit from every prefix of its name, id and aliases', () => {
  const failedQueries = fruits.flatMap(({ id, name, aliases }) =>
    [id, name, ...aliases].flatMap(listPrefixes).filter((query) => !searchFruitIds(query).includes(id)),
  );

  expect(failedQueries).toEqual([]);
});

test('finds a fruit from every prefix of its plural', () => {
  expect(listPrefixes('mangoes').filter((query) => !searchFruitIds(query).includes('mango'))).toEqual([]);
});

test('ranks a whole word above a substring', () => {
  expect(searchFruitIds('apple')).toEqual(['apple', 'green-apple', 'pineapple']);
});

test('ranks a whole word above a prefix', () => {
  expect(searchFruitIds('grape')).toEqual(['grape', 'green-grape', 'black-grape', 'grapefruit']);
});

test('ranks a name above an alias', () => {
  expect(searchFruitIds('man')).toEqual(['mango', 'clementine']);
});

test.each(['durian', '%', '.*', '(', '🍓'])('returns nothing for "%s"', (query) => {
  expect(searchFruitIds(query)).toEqual([]);
});
