import { files } from './files';

export async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  const writer = await files.openWriter(path);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
}
