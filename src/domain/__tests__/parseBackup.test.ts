import { serializeBackup } from '../backup';
import { parseBackup } from '../parseBackup';
import { JANUARY_2 } from './fruitFixtures';
import { buildUserData } from '../shopping/__tests__/listFixtures';

const backup = { exportedAt: JANUARY_2, ...buildUserData() };
const backupText = serializeBackup(backup);

function parseText(text) {
  return parseBackup(text, new Set(['grape', 'kiwi']));
}

/** `path` is dot-separated, such as `platters.0.name`. A `value` of undefined removes the field. */
function parseWithValue(path, value) {
  const json = JSON.parse(backupText);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], json);
  parent[keys.at(-1)] = value;
  return parseText(JSON.stringify(json));
}

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a valid file', () => {
  const json = JSON.parse(backupText);

  test.each([
    ['no change', backupText],
    ['a byte order mark', `\uFEFF${backupText}`],
    ['CRLF line ends', `${JSON.stringify(json, null, 2)}\n`.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(json, null, '\t')],
    ['another key order', JSON.stringify(json, reverseKeys)],
  ])('reads the same with %s', (_description, text) => {
    expect(parseText(text)).toEqual({ backup });
  });

  test.each(['note', 'settings.id', 'platters.0.note', 'shoppingLists.0.items.0.name'])(
    'reads the same with the unknown field %s',
    (path) => {
      expect(parseWithValue(path, 'extra')).toEqual({ backup });
    },
  );

  test('has its timestamps converted to UTC', () => {
    const { platters } = parseWithValue('platters.0.modifiedAt', '2026-03-01T01:30:00+02:00').backup;

    expect(platters[0].modifiedAt).toBe('2026-02-28T23:30:00.000Z');
  });

  test('can hold a name with the replacement character', () => {
    const platters = [{ ...backup.platters[0], name: 'Caf\uFFFD' }];

    expect(parseText(serializeBackup({ ...backup, platters })).backup.platters[0].name).toBe('Caf\uFFFD');
  });
});

describe('an unusable file', () => {
  test.each([
    ['an empty file', 'damaged', ''],
    ['a truncated file', 'damaged', backupText.slice(0, -40)],
    ['plain text', 'damaged', 'Grapes: 2 bunches'],
    ['a version that is not a number', 'damaged', '{"app":"rondelle","version":"1"}'],
    ['the JSON of another app', 'notBackup', '{"app":"recipes","version":1}'],
    ['a JSON array', 'notBackup', '[]'],
    ['JSON null', 'notBackup', 'null'],
    ['a newer version with another structure', 'newerVersion', '{"app":"rondelle","version":2}'],
    ['UTF-16', 'wrongEncoding', Buffer.from(`\uFEFF${backupText}`, 'utf16le').toString()],
    ['Latin-1', 'wrongEncoding', Buffer.from(backupText.replace('Brunch', 'Fête'), 'latin1').toString()],
  ])('%s is reported as %s', (_description, kind, text) => {
    expect(parseText(text)).toEqual({ problem: { kind } });
  });
});

describe('an invalid record', () => {
  test.each([
    ['platters.1.guestCount', 501, { section: 'platters', recordNumber: 2, fieldName: 'guestCount' }],
    ['settings.region', 'asia', { section: 'settings', recordNumber: null, fieldName: 'region' }],
    ['shoppingLists', undefined, { section: 'shoppingLists', recordNumber: null, fieldName: null }],
    ['platters.1.id', 'dessert', { section: 'platters', recordNumber: 2, fieldName: 'id' }],
  ])('is located when %s is %j', (path, value, location) => {
    expect(parseWithValue(path, value)).toEqual({ problem: { kind: 'invalidRecord', ...location } });
  });

  test.each([
    ['settings.defaultGuestCount', 0, 'defaultGuestCount'],
    ['settings.units', 'stones', 'units'],
    ['shopUnits.0.unitLabel', 'crate', 'unitLabel'],
    ['shopUnits.0.unitWeightG', 0, 'unitWeightG'],
    ['shopUnits.0.price.amountMinor', 2.49, 'amountMinor'],
    ['shopUnits.0.price.currencyCode', '€', 'currencyCode'],
    ['shopUnits.1', backup.shopUnits[0], 'fruitId'],
    ['platters.0.id', '', 'id'],
    ['platters.0.id', 'a\u0000b', 'id'],
    ['platters.0.id', '\ud83c', 'id'],
    ['platters.0.name', 'a'.repeat(61), 'name'],
    ['platters.0.name', '\u0000', 'name'],
    ['platters.0.occasion', 'gala', 'occasion'],
    ['platters.0.guestCount', '24', 'guestCount'],
    ['platters.0.eventMonth', 13, 'eventMonth'],
    ['platters.0.portionPct', 75, 'portionPct'],
    ['platters.0.isFavorite', undefined, 'isFavorite'],
    ['platters.0.modifiedAt', '2026-02-30T00:00:00Z', 'modifiedAt'],
    ['platters.0.modifiedAt', '2026-01-01T12:00:00', 'modifiedAt'],
    ['platters.0.modifiedAt', '9999-12-31T23:59:59-05:00', 'modifiedAt'],
    ['platters.0.zones', [], 'zones'],
    ['platters.0.zones.0', null, 'zones'],
    ['platters.0.zones.0.sharePct', 90, 'zones'],
    ['platters.0.zones.0.sharePct', 4, 'sharePct'],
    ['platters.0.zones.0.fruitId', null, 'zones'],
    ['platters.0.zones.0.fruitId', 'durian', 'fruitId'],
    ['shoppingLists.0.name', ' ', 'name'],
    ['shoppingLists.0.sources.1.platterId', 'brunch', 'platterId'],
    ['shoppingLists.0.items.0.id', 'mint', 'id'],
    ['shoppingLists.0.items.0.kind', 'drink', 'kind'],
    ['shoppingLists.0.items.0.quantityUnits', -1, 'quantityUnits'],
    ['shoppingLists.0.items.1.increaseUnits', 11, 'items'],
    ['shoppingLists.0.items.1.fruitId', 'grape', 'items'],
    ['shoppingLists.0.items.0.sources.0.platterId', 'picnic', 'items'],
    ['shoppingLists.0.items.0.sources.0.edibleWeightMg', -1, 'edibleWeightMg'],
    ['shoppingLists.0.items.2.name', '', 'name'],
  ])('with %s set to %j names the field %s', (path, value, fieldName) => {
    expect(parseWithValue(path, value).problem).toMatchObject({ kind: 'invalidRecord', fieldName });
  });
});
