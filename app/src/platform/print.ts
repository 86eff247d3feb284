import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { saveFile } from './save-file';
import type { SharePage } from './types';

// In points. Android takes its margins from the page's own style, and iOS from here.
const a4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Opens the system's print dialog, which also saves a PDF. */
export async function printPage(html: string): Promise<void> {
  // On iOS, closing the dialog without printing is reported as a failure.
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Makes a PDF of the page, and opens the share sheet with it. */
export const sharePage: SharePage | undefined = async (html, name) => {
  const pdf = new File((await printToFileAsync({ html, ...a4 })).uri);
  await saveFile(`${name}.pdf`, await pdf.bytes());
  pdf.delete();
};
