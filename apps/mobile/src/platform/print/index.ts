import { File } from 'expo-file-system';
import * as Print from 'expo-print';

/** In points. The default is US Letter. Only iOS reads the margins; Android takes the page's own. */
const A4 = {
  width: 595,
  height: 842,
  margins: { top: 37, right: 43, bottom: 37, left: 43 },
  // Android would print at the system's font size, and a sheet would run to a second page.
  textZoom: 100,
};

/** Opens the system's print dialog on a page. Closing the dialog is not a failure. */
export async function printPage(html: string): Promise<void> {
  try {
    await Print.printAsync({ html, ...A4 });
  } catch (error) {
    const wasCancelledOnIos =
      error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!wasCancelledOnIos) throw error;
  }
}

/** Makes a page's PDF on the device, with no connection. Browsers cannot. */
export const pageToPdf: ((html: string) => Promise<Uint8Array<ArrayBuffer>>) | undefined = async (html) => {
  const pdf = new File((await Print.printToFileAsync({ html, ...A4 })).uri);
  const bytes = await pdf.bytes();
  pdf.delete();
  return bytes;
};
