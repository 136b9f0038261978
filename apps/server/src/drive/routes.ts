import { Readable } from 'node:stream';
import type { HttpBindings } from '@hono/node-server';
import { driveApi, driveFileNameSchema } from '@reader/core';
import { type Context, Hono } from 'hono';
import { z } from 'zod';
import { requireLibrary, type SignedIn } from '../auth/bearer.ts';
import type { Config } from '../config.ts';
import type { Database } from '../database/connection.ts';
import { jsonRoute, parseOrRefuse } from '../http/json-route.ts';
import { LibraryDrive } from './library-drive.ts';

type DriveEnv = SignedIn & { Bindings: HttpBindings };

// Node holds a body to its Content-Length, so the size can be checked before the first byte is read.
const contentLength = z.coerce.number('An upload needs a Content-Length.').int().positive('The file is empty.');

export function driveRoutes(config: Config, database: Database): Hono<DriveEnv> {
  const files = driveApi.list.path;
  const driveOf = (c: Context<DriveEnv>) => new LibraryDrive(c.var.db, c.var.libraryId, config);
  const app = new Hono<DriveEnv>();
  app.use(`${files}/*`, requireLibrary(database));

  jsonRoute(app, driveApi.list, async (_, c) => ({ files: await driveOf(c).list() }));

  app.post(files, async (c) => {
    const name = parseOrRefuse(driveFileNameSchema, c.req.query('name'));
    const size = parseOrRefuse(contentLength, c.req.header('Content-Length'));
    // The socket has to outlive a failed write, to carry the refusal.
    return c.json(await driveOf(c).store(name, size, c.env.incoming.iterator({ destroyOnReturn: false })), 201);
  });

  app.get(`${files}/:id`, async (c) => {
    const { file, handle } = await driveOf(c).read(c.req.param('id'));
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Content-Length': String(file.size),
      'Cache-Control': 'no-store',
    };
    if (c.req.method === 'HEAD') return handle.close().then(() => c.body(null, 200, headers));
    return c.body(Readable.toWeb(handle.createReadStream()) as ReadableStream, 200, headers);
  });

  app.delete(`${files}/:id`, async (c) => {
    await driveOf(c).remove(c.req.param('id'));
    return c.body(null, 204);
  });
  return app;
}
