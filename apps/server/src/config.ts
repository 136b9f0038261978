import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const address = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''))
  .optional();

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  PUBLIC_URL: address,
  BEHIND_PROXY: z.stringbool().default(false),
  DATA_DIR: z.string().default(envPaths('djvu-pdf-reader', { suffix: '' }).data),
  DATABASE_URL: z.string().optional(),
  DRIVE_QUOTA_MB: z.coerce.number().nonnegative().default(20_480),
  TESSDATA_DIR: z.string().optional(),
  LIBRETRANSLATE_URL: address,
  LIBRETRANSLATE_KEY: z.string().optional(),
  CROSSREF_URL: address,
  ARXIV_URL: address,
  OPEN_LIBRARY_URL: address,
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
});

export type Config = z.infer<typeof environment> & { TESSDATA_DIR: string };

/** An empty variable counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const { data, error } = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!data) throw new Error(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  const DATA_DIR = resolve(data.DATA_DIR);
  return { ...data, DATA_DIR, TESSDATA_DIR: resolve(data.TESSDATA_DIR ?? join(DATA_DIR, 'tessdata')) };
}
