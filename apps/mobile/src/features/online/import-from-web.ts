import { fileNameInUrl, formatByName } from '@reader/core';
import { importAndShow } from '@/features/import/device-import';
import { files } from '@/platform/files';
import * as strings from '@/ui/strings';

/** Downloads a book through Import, which checks it like any other file. */
export function importFromWeb(url: string): void {
  const name = fileNameInUrl(url) || strings.importing.unnamed;
  importAndShow([
    {
      name,
      size: null,
      unnamed: 'unsupported' in formatByName(name),
      copyTo: async (path, { signal, onProgress }) =>
        files.copyIn(await (await fetch(url, { signal })).blob(), path, onProgress),
    },
  ]);
}
