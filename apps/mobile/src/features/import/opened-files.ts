import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { openedFile } from '@/platform/outside-files';
import { importFiles } from '@/services/import/import-files';
import * as strings from '@/ui/strings';

/** "Open with": the system starts the app with a file's address, where the router expects a screen's. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  // On Android the router waits only 150 ms for the first address, and misses one that comes while the app loads.
  const address = (initial && getLinkingURL()) || path;
  if (!/^(file|content):/.test(address)) return path;
  clearInitialURL();
  void openedFile(address, strings.importing.unnamed).then((file) => importFiles([file]));
  return '/import';
}
