import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** In points. Only iOS reads the margins; Android takes the same ones from the template's CSS. */
const A4 = { width: 595, height: 842, margins: { top: 51, right: 51, bottom: 57, left: 51 } };

export async function sharePdf({ fileName, html }: { fileName: string; html: string }): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...A4 })).uri);
  const named = new File(Paths.cache, fileName);
  await printed.move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
}
