import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { files } from './files';
import { temporaryPath } from './paths';
import { shareFile } from './share';

/** A4, in points. iOS takes its margins from here, and Android from the page's own CSS. */
const PAPER = { width: 595, height: 842, margins: { top: 51, right: 51, bottom: 51, left: 51 } };

export async function shareAsPdf(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PAPER });
  const path = temporaryPath();
  await files.copyIn(uri, path).finally(() => new File(uri).delete());
  await shareFile({ name, mimeType: 'application/pdf', content: { path } });
}
