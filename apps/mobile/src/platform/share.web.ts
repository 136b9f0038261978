import { safeFileName } from '@reader/core';
import { files } from './files';
import type { SharedFile } from './shared-file';

const DOWNLOAD_START_MS = 60_000;

function temporaryUrl(part: string | Uint8Array, type: string): string {
  const url = URL.createObjectURL(new Blob([part as BlobPart], { type }));
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_START_MS);
  return url;
}

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href =
    'path' in content
      ? await files.uri(content.path)
      : temporaryUrl('text' in content ? content.text : content.bytes, mimeType);
  link.download = safeFileName(name);
  link.click();
}
