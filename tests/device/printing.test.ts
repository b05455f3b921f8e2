import { printAsync } from 'expo-print';

import { printDeviceHtml } from '@/services/device/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  printAsync.mockReset();
});

test('prints the document with page margins', async () => {
  await printDeviceHtml('<h1>Brunch</h1>');

  expect(printAsync).toHaveBeenCalledWith({
    html: '<h1>Brunch</h1>',
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('resolves when the user closes the print dialog', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printDeviceHtml('<h1>Brunch</h1>')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printDeviceHtml('<h1>Brunch</h1>')).rejects.toMatchObject({ code: 'ERR_PRINTING_JOB_FAILED' });
});
