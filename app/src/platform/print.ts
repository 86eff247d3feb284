import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which also saves a PDF. */
export async function printPage(html: string): Promise<void> {
  // On iOS, closing the dialog without printing is reported as a failure.
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
