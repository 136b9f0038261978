import { z } from 'zod';
import { endpoint, noInput } from './endpoint.ts';

export const MAX_DRIVE_FILE_BYTES = 2 * 1024 ** 3;

export const driveFileNameSchema = z
  .string()
  .max(255)
  .regex(/\.(pdf|djvu)$/i, 'The drive holds only .pdf and .djvu files')
  .refine((name) => !name.includes('\0'), 'A name holds no NUL character');

/** The drive is one flat folder. Two files may share a name. */
export const platformFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.int().nonnegative(),
  /** Of the bytes that the backend stored. */
  sha256: z.string(),
  uploadedAt: z.string(),
});
export type PlatformFile = z.infer<typeof platformFileSchema>;

const FILES = '/drive/files';

/** Every route needs a bearer token. */
export const driveApi = {
  list: endpoint('GET', FILES, noInput, z.object({ files: z.array(platformFileSchema) })),
  /** POST the file's bytes, with a Content-Length. The answer is a `PlatformFile`. */
  uploadPath: (name: string): string => `${FILES}?name=${encodeURIComponent(name)}`,
  /** GET gives the bytes; DELETE removes the file. */
  filePath: (id: string): string => `${FILES}/${encodeURIComponent(id)}`,
};
