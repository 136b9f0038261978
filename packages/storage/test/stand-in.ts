import { createReadStream, createWriteStream } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import type { LocalFile, Tokens } from '../src/index.ts';
import { listenOnLoopback, LOOPBACK } from './node-platform.ts';
import { makeWorkspace } from './workspace.ts';

export type Answer = { status: number; json?: object; headers?: Record<string, string>; file?: LocalFile };

/** What a test can make a stand-in do. */
export interface Moods {
  /** The one token that it accepts. */
  token: string;
  /** How many of the next calls are told to slow down. */
  busyCalls: number;
  full: boolean;
  /** Stores uploads with a byte too many. */
  spoils: boolean;
}

export interface StandIn extends Moods {
  origin: string;
  /** A sign-in whose token is stale whenever `token` has changed, until it is renewed. */
  tokens: Tokens;
  /** Puts a file in the top folder. */
  add(name: string, file: LocalFile): void;
  stop(): void;
}

export interface Call {
  method: string;
  url: URL;
  request: IncomingMessage;
  moods: Moods;
  saveBody(): Promise<LocalFile>;
}

async function write(response: ServerResponse, { status, json, headers, file }: Answer): Promise<void> {
  response.writeHead(status, { ...headers, ...(file && { 'Content-Length': await file.size() }) });
  if (file) await pipeline(createReadStream(file.location), response);
  else response.end(json && JSON.stringify(json));
}

export async function startStandIn(answer: (call: Call) => Promise<Answer>, add: StandIn['add']): Promise<StandIn> {
  const workspace = makeWorkspace();
  const server = createServer((request, response) => {
    async function saveBody(): Promise<LocalFile> {
      const file = workspace.newFile();
      const stream = createWriteStream(file.location);
      if (standIn.spoils) stream.write('!');
      await pipeline(request, stream);
      return file;
    }
    const url = new URL(request.url!, `http://${request.headers.host}`);
    answer({ method: request.method!, url, request, moods: standIn, saveBody })
      .then((reply) => write(response, reply))
      .catch(() => response.destroy());
  });
  let held = 'first';
  const standIn: StandIn = {
    origin: `http://${LOOPBACK}:${await listenOnLoopback(server)}`,
    token: held,
    tokens: { current: async () => held, renewed: async () => (held = standIn.token) },
    busyCalls: 0,
    full: false,
    spoils: false,
    add,
    stop() {
      server.close().closeAllConnections();
      workspace.remove();
    },
  };
  return standIn;
}
