import {
  buildDesign,
  buildPlatter,
  buildZones,
  JANUARY_1,
  JANUARY_2,
  JANUARY_3,
} from '@/domain/__tests__/fruitFixtures';
import { copyDesign } from '@/domain/designs';
import { EMPTY_PLATTER_FILTER } from '@/domain/platter';
import { buildUserData } from '@/domain/shopping/__tests__/listFixtures';

import { createSqlExecutor } from '../../../../tests/support/sqlite';
import { countRows, seedTestDatabase } from '../../__tests__/databaseFixtures';
import { deletePlatter, findPlatter, listPlatters, savePlatter, setPlatterFavorite } from '../platters';

const mixedZones = buildZones([
  ['kiwi', 60],
  ['fig', 40],
]);

function seedPlatters(platters, executeSql = createSqlExecutor()) {
  return seedTestDatabase(buildUserData({ platters }), executeSql);
}

async function listNames(database, filter = {}, page = undefined) {
  const platters = await listPlatters(database, { ...EMPTY_PLATTER_FILTER, ...filter }, page);
  return platters.map((platter) => platter.name);
}

describe('savePlatter', () => {
  test('stores every field, and the zones in order', async () => {
    const database = await seedPlatters([]);
    const fields = { name: '🍓'.repeat(60), eventMonth: 6, templateId: 'wedding', zones: mixedZones.toReversed() };

    await savePlatter(database, buildDesign('brunch', fields), JANUARY_1);

    expect(await findPlatter(database, 'brunch')).toEqual(buildPlatter('brunch', fields));
  });

  test('replaces the zones of a stored platter', async () => {
    const database = await seedPlatters([buildPlatter('brunch', { zones: mixedZones })]);

    await savePlatter(database, buildDesign('brunch'), JANUARY_2);

    expect((await findPlatter(database, 'brunch')).zones).toEqual([{ id: 'zone-0', fruitId: 'grape', sharePct: 100 }]);
  });

  test('keeps createdAt, and sets updatedAt and modifiedAt', async () => {
    const database = await seedPlatters([buildPlatter('brunch')]);

    await savePlatter(database, buildDesign('brunch'), JANUARY_2);

    expect(await findPlatter(database, 'brunch')).toMatchObject({
      createdAt: JANUARY_1,
      updatedAt: JANUARY_2,
      modifiedAt: JANUARY_2,
    });
  });

  test('keeps a star that was set after the platter was opened', async () => {
    const openedPlatter = buildPlatter('brunch');
    const database = await seedPlatters([openedPlatter]);
    await setPlatterFavorite(database, { id: 'brunch', isFavorite: true }, JANUARY_2);

    await savePlatter(database, openedPlatter, JANUARY_3);

    expect(await findPlatter(database, 'brunch')).toMatchObject({ isFavorite: true });
  });

  test.each([
    ['underAllocated', ['grape', 90]],
    ['emptyZone', [null, 100]],
  ])('stores no platter whose zones have the problem %s', async (problemKind, share) => {
    const database = await seedPlatters([]);
    const design = buildDesign('brunch', { zones: buildZones([share]) });

    await expect(savePlatter(database, design, JANUARY_1)).rejects.toThrow(problemKind);

    expect(await findPlatter(database, 'brunch')).toBeNull();
  });
});

test('starring sets modifiedAt and not updatedAt', async () => {
  const database = await seedPlatters([buildPlatter('brunch')]);

  await setPlatterFavorite(database, { id: 'brunch', isFavorite: true }, JANUARY_2);

  expect(await findPlatter(database, 'brunch')).toMatchObject({ updatedAt: JANUARY_1, modifiedAt: JANUARY_2 });
});

test('deleting a platter deletes its zones', async () => {
  const executeSql = createSqlExecutor();
  const database = await seedPlatters([buildPlatter('brunch', { zones: mixedZones })], executeSql);

  await deletePlatter(database, 'brunch');

  expect(await countRows(executeSql, 'zones')).toBe(0);
});

test.each([
  ['editing', (database, copy) => savePlatter(database, { ...copy, zones: mixedZones }, JANUARY_3)],
  ['deleting', (database, copy) => deletePlatter(database, copy.id)],
])('%s a copy leaves the original unchanged', async (_description, changeCopy) => {
  const database = await seedPlatters([buildPlatter('brunch')]);
  const copy = copyDesign(buildDesign('brunch'), 'brunch copy', () => 'copy');
  await savePlatter(database, copy, JANUARY_2);

  await changeCopy(database, copy);

  expect(await findPlatter(database, 'brunch')).toEqual(buildPlatter('brunch'));
});

describe('listPlatters', () => {
  const platters = [
    buildPlatter('spring vows', { occasion: 'wedding', isFavorite: true, modifiedAt: JANUARY_3 }),
    buildPlatter('autumn vows', { occasion: 'wedding', updatedAt: JANUARY_3 }),
    buildPlatter('spring lunch', { occasion: 'picnic', isFavorite: true, updatedAt: JANUARY_2 }),
  ];

  test('puts the most recently edited first', async () => {
    expect(await listNames(await seedPlatters(platters))).toEqual(['autumn vows', 'spring lunch', 'spring vows']);
  });

  test.each([
    [{ occasion: 'wedding' }, ['autumn vows', 'spring vows']],
    [{ isFavoritesOnly: true }, ['spring lunch', 'spring vows']],
    [{ occasion: 'wedding', isFavoritesOnly: true }, ['spring vows']],
    [{ occasion: 'picnic', query: 'vows' }, []],
  ])('filters by %j', async (filter, expectedNames) => {
    expect(await listNames(await seedPlatters(platters), filter)).toEqual(expectedNames);
  });

  test.each([
    [0, ['e', 'd']],
    [2, ['c', 'b']],
    [4, ['a']],
    [6, []],
  ])('pages platters with equal updatedAt from offset %i as %j', async (offset, expectedNames) => {
    const database = await seedPlatters(['b', 'e', 'a', 'd', 'c'].map((id) => buildPlatter(id)));

    expect(await listNames(database, {}, { limit: 2, offset })).toEqual(expectedNames);
  });
});

describe('search', () => {
  const searchCases = [
    ['🍓', 'Berries 🍓'],
    ['أحمد', 'حفلة أحمد'],
    ['fete', 'FÊTE d’été'],
    ['CAFÉ', 'Cafe morning'],
    ['свадьба', 'СВАДЬБА'],
    ['ΠΑΣ', 'Πάσχα'],
    ['strassenfest', 'Straßenfest'],
    ['kırmızı', 'KIRMIZI'],
    ["mom's", 'Mom’s day'],
    ['"', 'The "big" one'],
    ['%', '100% fruit'],
    ['_', 'fruit_mix'],
    ['/', '50/50'],
    ['\\', 'either\\or'],
    [' party  gard ', 'Garden party'],
  ];

  test.each(searchCases)('for %j finds only %j', async (query, expectedName) => {
    const database = await seedPlatters(searchCases.map(([, name]) => buildPlatter(name)));

    expect(await listNames(database, { query })).toEqual([expectedName]);
  });

  test('follows a rename', async () => {
    const database = await seedPlatters([buildPlatter('brunch')]);

    await savePlatter(database, buildDesign('brunch', { name: 'Supper' }), JANUARY_2);

    expect(await listNames(database, { query: 'supper' })).toEqual(['Supper']);
  });
});
