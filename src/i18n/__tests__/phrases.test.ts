import { buildDesign, buildFruit, indexFruits } from '@/domain/__tests__/fruitFixtures';

import { initializeI18n } from '..';
import { describeAvailability, describeEvent, describeZoneProblem, formatFruitList, formatList } from '../phrases';

beforeAll(() => initializeI18n());

test.each([
  [[], ''],
  [['figs'], 'figs'],
  [['figs', 'pears'], 'figs and pears'],
  [['figs', 'pears', 'kiwi'], 'figs, pears and kiwi'],
])('lists %j as %j', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});

test('only a proper adjective keeps its capital inside a sentence', () => {
  const fruitsById = indexFruits([buildFruit('fig', { name: 'Figs' }), buildFruit('pear', { name: 'Asian pear' })]);

  expect(formatFruitList(['fig', 'pear'], fruitsById)).toBe('figs and Asian pear');
});

test('fruit that shops stock all year is described with its best months', () => {
  const grape = buildFruit('grape', { isSoldAllYear: true, seasonMonths: [7, 8, 9, 10, 11, 12] });

  expect(describeAvailability(grape)).toBe('Sold all year, best from July to December.');
});

test.each([
  [{ kind: 'underAllocated', differencePct: 10 }, '10% left to share'],
  [{ kind: 'overAllocated', differencePct: 5 }, '5% too much'],
  [{ kind: 'emptyZone' }, 'A zone needs fruit'],
])('describes the problem %j as %j', (problem, expected) => {
  expect(describeZoneProblem(problem)).toBe(expected);
});

test.each([
  [1, null, '1 guest'],
  [180, 9, '180 guests · September'],
])('describes %i guests in month %s as %j', (guestCount, eventMonth, expected) => {
  expect(describeEvent(buildDesign('party', { guestCount, eventMonth }))).toBe(expected);
});
