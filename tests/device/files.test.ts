import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteTemporaryDeviceFiles, pickDeviceFile, shareDeviceFile } from '@/services/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const image = { fileName: 'Brunch 🍓.png', format: 'png', content: 'iVBORw0KGgo=', encoding: 'base64' };
const backup = { fileName: 'Backup.json', format: 'json', content: '{}', encoding: 'utf8' };

let file;

beforeEach(() => {
  [getDocumentAsync, Directory, File, shareAsync].forEach((mock) => mock.mockReset());
  file = {
    uri: 'file:///cache/shared/encoded-name',
    size: 2048,
    create: jest.fn(),
    write: jest.fn(),
    text: jest.fn().mockResolvedValue('{"app":"rondelle"}'),
  };
  File.mockImplementation(() => file);
});

describe('shareDeviceFile', () => {
  test('passes the file name as a path segment, which the library percent-encodes', async () => {
    await shareDeviceFile(image);

    expect(File).toHaveBeenCalledWith('file:///cache', 'shared', 'Brunch 🍓.png');
  });

  test('creates the file whether or not it or its directory exists', async () => {
    await shareDeviceFile(image);

    expect(file.create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
  });

  test('writes the content in its encoding', async () => {
    await shareDeviceFile(image);

    expect(file.write).toHaveBeenCalledWith('iVBORw0KGgo=', { encoding: 'base64' });
  });

  test.each([
    ['image/png', 'public.png', image],
    ['application/json', 'public.json', backup],
  ])('shares the file URI as %s and %s', async (mimeType, UTI, sharedFile) => {
    await shareDeviceFile(sharedFile);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/encoded-name', { mimeType, UTI });
  });

  test('opens no share sheet when the write fails', async () => {
    file.write.mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(shareDeviceFile(backup)).rejects.toThrow('No space left on device');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('rejects when the share sheet fails', async () => {
    shareAsync.mockRejectedValue(new Error('Failed to share the file'));

    await expect(shareDeviceFile(backup)).rejects.toThrow('Failed to share the file');
  });
});

describe('pickDeviceFile', () => {
  beforeEach(() => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'content://downloads/document/7' }] });
  });

  test('offers files of every type', async () => {
    await pickDeviceFile();

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  test('copies the file to the cache only on iOS', async () => {
    await pickDeviceFile();

    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ copyToCacheDirectory: Platform.select({ ios: true, android: false }) }),
    );
  });

  test('resolves with null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(pickDeviceFile()).resolves.toBeNull();
  });

  test('reports the size without reading the file', async () => {
    const pickedFile = await pickDeviceFile();

    expect(pickedFile.sizeBytes).toBe(2048);
    expect(file.text).not.toHaveBeenCalled();
  });

  test('reads the text at the picked URI', async () => {
    const pickedFile = await pickDeviceFile();

    await expect(pickedFile.readText()).resolves.toBe('{"app":"rondelle"}');
    expect(File).toHaveBeenCalledWith('content://downloads/document/7');
  });
});

describe('deleteTemporaryDeviceFiles', () => {
  function mockDirectories(existingNames) {
    const deletedUris = [];
    Directory.mockImplementation((parentUri, name) => ({
      exists: existingNames.includes(name),
      delete: () => deletedUris.push(`${parentUri}/${name}`),
    }));
    return deletedUris;
  }

  test('deletes the shared and the picked copies', () => {
    const deletedUris = mockDirectories(['shared', 'DocumentPicker']);

    deleteTemporaryDeviceFiles();

    expect(deletedUris).toEqual(['file:///cache/shared', 'file:///cache/DocumentPicker']);
  });

  test('skips a directory that does not exist', () => {
    const deletedUris = mockDirectories(['DocumentPicker']);

    deleteTemporaryDeviceFiles();

    expect(deletedUris).toEqual(['file:///cache/DocumentPicker']);
  });
});
