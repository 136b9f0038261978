import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { authRoutes } from './auth/routes.ts';
import type { Config } from './config.ts';
import { connectDatabase } from './database/connection.ts';
import { driveRoutes } from './drive/routes.ts';
import { answerError } from './http/refusal.ts';
import { webAppRoutes } from './http/web-app.ts';
import { onlineHelpers } from './online/helpers.ts';
import { onlineRoutes } from './online/routes.ts';
import { Recogniser } from './recognition/recogniser.ts';
import { recognitionRoutes } from './recognition/routes.ts';
import { syncRoutes } from './sync/routes.ts';

const SILENT_SOCKET_MS = 180_000;

export interface RunningServer {
  address: string;
  close(): Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const database = connectDatabase(config);
  // A wrong address should stop the start. The embedded database is slow to open, so it waits for its first use.
  if (config.DATABASE_URL) await database.open();
  const recogniser = new Recogniser();

  const app = new Hono()
    // Sign-in runs in a popup, which has to keep its opener.
    .use(secureHeaders({ crossOriginOpenerPolicy: false, strictTransportSecurity: false }))
    .route('/', authRoutes(config, database))
    .route('/', syncRoutes(database))
    .route('/', driveRoutes(config, database))
    .route('/', recognitionRoutes(config, recogniser))
    .route('/', onlineRoutes(config, onlineHelpers(config)))
    .route('/', webAppRoutes())
    .onError(answerError);

  // A large upload may take any time, so long as it keeps moving.
  const server = createServer({ requestTimeout: 0, headersTimeout: 60_000 }, getRequestListener(app.fetch));
  server.setTimeout(SILENT_SOCKET_MS);
  await once(server.listen(config.PORT, config.HOST), 'listening');

  const { port } = server.address() as AddressInfo;
  return {
    address: `http://${isIPv6(config.HOST) ? `[${config.HOST}]` : config.HOST}:${port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await Promise.all([recogniser.close(), database.close()]);
    },
  };
}
