import { safeFileName } from '@reader/core';
import { shareAsync } from 'expo-sharing';
import { files } from './files';
import { temporaryPath } from './paths';
import type { SharedFile } from './shared-file';
import { writeFile } from './write-file';

/** Opens the system share sheet. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiver may read this copy long after the sheet closes, so it stays until the next start.
  const path = `${temporaryPath()}/${safeFileName(name)}`;
  if ('path' in content) await files.copyIn(await files.uri(content.path), path);
  else await writeFile(path, 'text' in content ? new TextEncoder().encode(content.text) : content.bytes);
  await shareAsync(await files.uri(path), { mimeType, dialogTitle: name });
}
