import type { ShopUnit } from './catalog';
import type { Platter } from './platter';
import type { Settings } from './settings';
import type { ShoppingList } from './shopping/shoppingList';

export const BACKUP_APP_ID = 'rondelle';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 20;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;

/** `modifiedAt` is null until the user changes a setting. */
export type StoredSettings = Settings & { modifiedAt: string | null };
export type StoredShopUnit = ShopUnit & { modifiedAt: string };

/** Everything that the user made. */
export type UserData = {
  settings: StoredSettings;
  shopUnits: StoredShopUnit[];
  platters: Platter[];
  shoppingLists: ShoppingList[];
};

export type Backup = UserData & { exportedAt: string };

export const REPLACEMENT_CHARACTER = '\uFFFD';

export function serializeBackup({ exportedAt, ...userData }: Backup): string {
  const json = JSON.stringify({ app: BACKUP_APP_ID, version: BACKUP_VERSION, exportedAt, ...userData });
  // Escaped, so that a literal one always means a decoding error.
  return json.replaceAll(REPLACEMENT_CHARACTER, '\\uFFFD');
}

/** Whether a restore replaces the stored record. `storedModifiedAt` is absent when there is nothing to protect. */
export function isNewerRecord(backupModifiedAt: string | null, storedModifiedAt: string | null | undefined): boolean {
  return backupModifiedAt !== null && (!storedModifiedAt || backupModifiedAt > storedModifiedAt);
}
