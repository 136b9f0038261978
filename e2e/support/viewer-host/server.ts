import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { type BookFile, PACK_PATH } from '@reader/viewer/protocol';
import { build } from 'esbuild';
import { fromRoot } from '../../../tools/paths.ts';

export interface ViewerHost {
  url: string;
  /** Lets the page read a book from the disk. */
  offer(path: string): BookFile;
  close(): void;
}

/** Serves the built viewer in a bare page with no app around it, on loopback. */
export async function startViewerHost(): Promise<ViewerHost> {
  const script = await build({ entryPoints: [join(import.meta.dirname, 'page.ts')], bundle: true, write: false });
  const pages: Record<string, string> = {
    '/': '<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1"><body><script src="/page.js"></script>',
    '/page.js': script.outputFiles[0]!.text,
  };
  const files = new Map([[PACK_PATH, fromRoot('apps/mobile/generated/viewer.pack')]]);

  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const file = files.get(searchParams.get('path') ?? '');
    if (file) createReadStream(file).pipe(response);
    else
      response
        .writeHead(pages[pathname] ? 200 : 404, { 'content-type': 'text/html; charset=utf-8' })
        .end(pages[pathname]);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    offer(path) {
      files.set(path, path);
      return { path, size: statSync(path).size, format: path.endsWith('.pdf') ? 'pdf' : 'djvu' };
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
