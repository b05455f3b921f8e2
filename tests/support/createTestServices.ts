import { randomUUID } from 'node:crypto';

import { bundledCatalog } from '@/catalog/bundledCatalog';

import { createFakeSeasonSource } from '../../dev/fakeSeasonSource';

export function createKeyValueStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async (key) => void values.delete(key)),
  };
}

export function createRecordingSeasonSource(scenario) {
  return { fetch: jest.fn(createFakeSeasonSource(scenario).fetch) };
}

/** Services that record their calls. The clock is Jest's fake one: set it with `jest.setSystemTime`. */
export function createTestServices(executeSql, overrides = {}) {
  return {
    openDatabase: jest.fn(async () => executeSql),
    keyValueStorage: createKeyValueStorage(),
    catalog: bundledCatalog,
    seasonSource: createRecordingSeasonSource('valid'),
    isOnline: jest.fn(async () => true),
    getCurrentDate: () => new Date(),
    generateId: randomUUID,
    locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    captureView: jest.fn(async () => 'CAPTURED_PNG'),
    printHtml: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
    deleteTemporaryFiles: jest.fn(),
    logError: jest.fn(),
    keepScreenAwake: () => () => {},
    ...overrides,
  };
}
