import { printAsync } from 'expo-print';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';
/** iOS takes the page margins as an option, in points; Android takes them from the document's CSS. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function printDeviceHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: PAGE_MARGINS });
  } catch (error) {
    const isCanceled = error instanceof Error && 'code' in error && error.code === PRINT_CANCELED_CODE;
    if (!isCanceled) throw error;
  }
}
