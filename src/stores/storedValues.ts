import { t } from 'i18next';
import type { ZodMiniType } from 'zod/mini';

import type { KeyValueStorage } from '@/services/types';

import { showFailure } from './snackbar';

/** Returns null for a missing, unreadable or corrupt value, so that none of them blocks the launch. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  createSchema: () => ZodMiniType<Value>,
): Promise<Value | null> {
  try {
    const json = await storage.getItem(key);
    return json === null ? null : createSchema().parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Stores the result of `getValue`, or removes the key when it is null. A retry stores the value that is current then. */
export function writeStoredValue(storage: KeyValueStorage, key: string, getValue: () => object | null): void {
  const value = getValue();
  const write = value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
  write.catch(() => showFailure({ text: t('errors.notRemembered') }, () => writeStoredValue(storage, key, getValue)));
}
