import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { bundledCatalog } from '@/catalog/bundledCatalog';

import { createHttpSeasonSource } from '../httpSeasonSource';
import type { Services } from '../types';
import { isDeviceOnline } from './connectivity';
import { deleteTemporaryDeviceFiles, pickDeviceFile, shareDeviceFile } from './files';
import { keepDeviceScreenAwake } from './keepAwake';
import { printDeviceHtml } from './printing';
import { openDeviceDatabase } from './sqlite';

async function shareDeviceText(text: string): Promise<void> {
  await Share.share({ message: text });
}

function logDeviceError(error: unknown): void {
  // drizzle's own message lists the query parameters, which are user data. Its cause is the SQLite error.
  console.warn(error instanceof Error && error.cause ? error.cause : error);
}

export function createDeviceServices(seasonApiUrl: string | undefined): Services {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();

  return {
    openDatabase: openDeviceDatabase,
    keyValueStorage: AsyncStorage,
    catalog: bundledCatalog,
    seasonSource: seasonApiUrl ? createHttpSeasonSource(seasonApiUrl) : null,
    isOnline: isDeviceOnline,
    getCurrentDate: () => new Date(),
    generateId: randomUUID,
    locale: { languageTag, regionCode, currencyCode },
    sharing: { shareText: shareDeviceText, shareFile: shareDeviceFile },
    captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' }),
    printHtml: printDeviceHtml,
    pickFile: pickDeviceFile,
    deleteTemporaryFiles: deleteTemporaryDeviceFiles,
    logError: logDeviceError,
    keepScreenAwake: keepDeviceScreenAwake,
  };
}
