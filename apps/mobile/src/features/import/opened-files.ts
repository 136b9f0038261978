import { openedFile } from '@/platform/outside-files';
import * as strings from '@/ui/strings';
import { importFiles } from './import-files';

/** "Open with": the system starts the app with a file's address, where the router expects a screen's. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):/.test(path)) return path;
  void importFiles([openedFile(path, strings.importing.unnamed)]);
  return '/import';
}
