import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Catalog } from '@/domain/catalog';

export type SqlValue = string | number | null;

/** Runs one SQL statement and returns its rows as arrays of column values. */
export type SqlExecutor = (sql: string, params: SqlValue[]) => Promise<unknown[][]>;

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type SeasonSource = {
  /** Resolves with the unvalidated response body. Rejects on a timeout, a network error or a non-2xx status. */
  fetch: () => Promise<unknown>;
};

export type DeviceLocale = {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
};

export type SharedFile = { fileName: string; format: 'png' | 'json'; content: string; encoding: 'base64' | 'utf8' };

/** Each function opens the system share sheet. It rejects when sharing fails, and not when the user cancels. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
};

export type PickedFile = { sizeBytes: number; readText: () => Promise<string> };

/** Everything that the app takes from its host. Each entry point and each test builds one. */
export type Services = {
  openDatabase: () => Promise<SqlExecutor>;
  keyValueStorage: KeyValueStorage;
  catalog: Catalog;
  /** Null when no season server is configured. */
  seasonSource: SeasonSource | null;
  isOnline: () => Promise<boolean>;
  getCurrentDate: () => Date;
  generateId: () => string;
  locale: DeviceLocale;
  sharing: Sharing;
  /** Resolves with the view as a base64 PNG, at the screen's pixel density. */
  captureView: (viewRef: RefObject<View | null>) => Promise<string>;
  /** Opens the system print dialog. Resolves when it opens on Android, and on print or cancel on iOS. */
  printHtml: (html: string) => Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that `sharing.shareFile` and `pickFile` leave in the cache. */
  deleteTemporaryFiles: () => void;
  /** Writes the cause of a handled failure to the device's log. Nothing is sent anywhere. */
  logError: (error: unknown) => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
};
