import { fileNameInUrl, formatByName, isWebAddress } from '@reader/core';
import { localFile } from '@/platform/local-file';
import { downloadFromSite } from '@/platform/transfers';
import { importAndShow } from '@/services/import/device-import';
import type { ImportSource } from '@/services/import/import-files';
import { explainAs } from '@/services/storage/failure-text';
import { paced } from '@/services/storage/paced';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.online.download;

/** Downloads a book through Import, which checks it like any other file. */
export function importFromWeb(url: string, title?: string): void {
  if (!isWebAddress(url)) return toast(words.noAddress, { tone: 'error' });
  const site = new URL(url).hostname;
  const name = fileNameInUrl(url) || site;
  const copyTo: ImportSource['copyTo'] = async (path, { signal, onProgress }) => {
    const transfer = { signal, onProgress: paced(onProgress) };
    const { status } = await downloadFromSite({ url }, localFile(path), transfer).catch(explainAs(site));
    if (status >= 300) throw new Error(words.refused(site, status));
  };
  importAndShow([{ name, title, size: null, unnamed: 'unsupported' in formatByName(name), copyTo }]);
}
