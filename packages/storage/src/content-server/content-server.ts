import { StorageError } from '../errors.ts';
import { Connection } from '../net/connection.ts';
import type { Network } from '../net/network.ts';
import { Gate } from './gate.ts';
import { readRequest, Refusal, type Request } from './request.ts';
import { type Response, sendContinue, sendResponse, text } from './response.ts';
import { respond } from './routes.ts';
import type { Shelf } from './shelf.ts';

const MAX_CONNECTIONS = 32;
const HEAD_TIMEOUT_MS = 10_000;
const LINGER_MS = 5_000;
/** Statuses that only a client with the PIN gets, after which it may still be sending a large file. */
const REFUSED_UPLOAD = [422, 507];

export interface ContentServer {
  host: string;
  port: number;
  pin: string;
  /** Also ends every transfer. */
  stop(): void;
}

export interface ContentServerOptions {
  network: Network;
  shelf: Shelf;
  port: number;
  /** Too many wrong PINs were tried. No PIN works until the next start. */
  onLocked(): void;
}

async function within<T>(connection: Connection, ms: number, work: Promise<T>): Promise<T> {
  const deadline = setTimeout(() => connection.close(), ms);
  return work.finally(() => clearTimeout(deadline));
}

/** Closing on unread bytes resets the connection, and the client would lose our answer. So it closes first. */
async function discardUntilClosed(connection: Connection): Promise<never> {
  for (;;) await connection.read(Infinity);
}

/** Answers the one request of a connection. Rejects with a `StorageError` once the connection has ended. */
export async function serve(connection: Connection, answer: (request: Request) => Promise<Response>): Promise<never> {
  const reading = readRequest(connection, () => sendContinue(connection));
  const response = await within(connection, HEAD_TIMEOUT_MS, reading)
    .then(answer)
    .catch((error: unknown) => {
      if (error instanceof Refusal) return text(error.status, error.message);
      throw error;
    });
  await sendResponse(connection, response);
  const closed = discardUntilClosed(connection);
  return REFUSED_UPLOAD.includes(response.status) ? closed : within(connection, LINGER_MS, closed);
}

export async function startContentServer(options: ContentServerOptions): Promise<ContentServer> {
  const { network, shelf, port, onLocked } = options;
  const gate = new Gate(network.randomBytes, onLocked);
  const connections = new Set<Connection>();
  let stopped = false;
  const listener = await network.listen(port, (socket) => {
    const connection = new Connection(socket);
    if (stopped || connections.size >= MAX_CONNECTIONS) return connection.close();
    connections.add(connection);
    serve(connection, (request) => respond(request, gate, shelf)).catch((error: unknown) => {
      if (!(error instanceof StorageError)) console.warn(error);
      connections.delete(connection);
      connection.close();
    });
  });
  return {
    host: listener.host,
    port: listener.port,
    pin: gate.pin,
    stop() {
      stopped = true;
      listener.close();
      for (const connection of connections) connection.close();
    },
  };
}
