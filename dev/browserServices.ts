import type { PickedFile, Services, SharedFile } from '@/services/types';

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

async function downloadSharedFile({ fileName, content, encoding }: SharedFile): Promise<void> {
  downloadFile(
    fileName,
    encoding === 'utf8' ? content : Uint8Array.from(atob(content), (character) => character.charCodeAt(0)),
  );
}

function pickBrowserFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.item(0);
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** A browser has no share sheet, native print dialog or cache directory, so the preview downloads each result. */
export const browserServices: Partial<Services> = {
  sharing: { shareFile: downloadSharedFile, shareText: async (text) => downloadFile('Rondelle list.txt', text) },
  printHtml: async (html) => downloadFile('Rondelle print.html', html),
  isOnline: async () => navigator.onLine,
  pickFile: pickBrowserFile,
  deleteTemporaryFiles: () => undefined,
};
