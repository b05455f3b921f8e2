import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PickedFile, SharedFile } from '../types';

const SHARED_FILES_DIRECTORY = 'shared';
/** Where expo-document-picker copies a picked file on iOS. */
const PICKED_FILES_DIRECTORY = 'DocumentPicker';

/** `mimeType` is the option for Android, and `UTI` for iOS, whose share sheet also needs the file name's extension. */
const FILE_TYPES = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

/** The file stays in the cache, because on Android the receiving app may read it after the share sheet closes. */
export async function shareDeviceFile({ fileName, format, content, encoding }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_FILES_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, FILE_TYPES[format]);
}

export async function pickDeviceFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({
    // Any type: mail and storage apps often label a JSON file as text or as binary data.
    type: '*/*',
    // Android would copy a file of any size on the main thread, and its content URI is readable without a copy.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  if (result.canceled) return null;

  const file = new File(result.assets[0].uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}

export function deleteTemporaryDeviceFiles(): void {
  for (const directoryName of [SHARED_FILES_DIRECTORY, PICKED_FILES_DIRECTORY]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
