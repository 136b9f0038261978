import { messageOf } from '@reader/core';
import { Asset } from 'expo-asset';
import { router } from 'expo-router';
import { files } from '@/platform/files';
import { pickFiles } from '@/platform/outside-files';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';
import { importFiles, type ImportSource } from './import-files';

const SAMPLE_BOOKS: Record<string, number> = {
  'sample-typeset.pdf': require('../../../assets/samples/sample-typeset.pdf'),
  'sample-pages.djvu': require('../../../assets/samples/sample-pages.djvu'),
  'sample-spreads.djvu': require('../../../assets/samples/sample-spreads.djvu'),
};

/** Starts an import, and shows its progress. */
export function importAndShow(sources: readonly ImportSource[]): void {
  if (sources.length === 0) return;
  void importFiles(sources);
  router.navigate('/import');
}

export function importFromDevice(): void {
  // Many systems have no type for DjVu, and would grey those files out under any narrower filter.
  pickFiles('*/*', true).then(importAndShow, (error: unknown) =>
    toast(strings.importing.pickFailed(messageOf(error)), { tone: 'error' }),
  );
}

export const importSamples = (): void =>
  importAndShow(
    Object.entries(SAMPLE_BOOKS).map(([name, asset]) => ({
      name,
      size: null,
      async copyTo(path, { onProgress }) {
        const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
        await files.copyIn(localUri ?? uri, path, onProgress);
      },
    })),
  );
