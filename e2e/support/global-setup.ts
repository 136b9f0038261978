import { startBackend } from './backend.ts';

/** Workers load the configuration again after this, and so find the address. */
export default async function globalSetup(): Promise<() => Promise<void>> {
  const backend = await startBackend();
  process.env['APP_URL'] = backend.url;
  return backend.stop;
}
