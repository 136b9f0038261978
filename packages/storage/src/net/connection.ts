import { joinBytes } from '../bytes.ts';
import { StorageError } from '../errors.ts';
import type { Network, RawSocket } from './network.ts';

export const CONNECT_TIMEOUT_MS = 10_000;
export const SILENCE_TIMEOUT_MS = 30_000;
/** The socket rests after this much until the reader has caught up, which keeps memory flat. */
const WINDOW_BYTES = 2 * 1024 * 1024;

/** A socket that one reader pulls from. Every wait ends, with data or with a `StorageError`. */
export class Connection {
  private readonly socket: RawSocket;
  private readonly received: Uint8Array[] = [];
  private bytesInWindow = 0;
  private paused = false;
  private failure: StorageError | null = null;
  private readonly waiting = new Set<() => void>();

  constructor(socket: RawSocket) {
    this.socket = socket;
    socket.on('data', (data) => this.receive(data));
    socket.on('close', () => this.close());
    socket.on('error', (cause) => this.close(new StorageError('dropped', String(cause))));
  }

  static async open(network: Network, host: string, port: number): Promise<Connection> {
    let connected = false;
    const connection: Connection = new Connection(
      network.connect(host, port, () => {
        connected = true;
        connection.wake();
      }),
    );
    try {
      await connection.until(() => connected, CONNECT_TIMEOUT_MS);
    } catch (error) {
      throw new StorageError('unreachable', String(error));
    }
    return connection;
  }

  /** At least one byte and at most `limit`. */
  async read(limit: number): Promise<Uint8Array> {
    if (this.received.length === 0) {
      this.openWindow();
      await this.until(() => this.received.length > 0);
    }
    const piece = this.received.shift()!;
    if (piece.length <= limit) return piece;
    this.unread(piece.subarray(limit));
    return piece.subarray(0, limit);
  }

  async readExactly(length: number): Promise<Uint8Array<ArrayBuffer>> {
    const pieces: Uint8Array[] = [];
    for (let missing = length; missing > 0; missing -= pieces.at(-1)!.length) pieces.push(await this.read(missing));
    return joinBytes(pieces);
  }

  /** Hands back bytes that were read too early. */
  unread(bytes: Uint8Array): void {
    if (bytes.length > 0) this.received.unshift(bytes);
  }

  /** Resolves once the system has taken the bytes. */
  async write(bytes: Uint8Array): Promise<void> {
    if (this.failure) throw this.failure;
    let written = false;
    this.socket.write(bytes, undefined, (error) => {
      if (error) return this.close(new StorageError('dropped', String(error)));
      written = true;
      this.wake();
    });
    await this.until(() => written);
  }

  /** Bytes that have already arrived can still be read. */
  close(cause = new StorageError('dropped', 'The connection was closed')): void {
    if (this.failure) return;
    this.failure = cause;
    // Android's reading thread would wait for ever on a paused socket.
    if (this.paused) this.socket.resume();
    this.socket.destroy();
    this.wake();
  }

  private receive(data: Uint8Array): void {
    if (data.length === 0 || this.failure) return;
    this.received.push(data);
    this.bytesInWindow += data.length;
    if (this.bytesInWindow >= WINDOW_BYTES && !this.paused) {
      this.paused = true;
      this.socket.pause();
    }
    this.wake();
  }

  private openWindow(): void {
    if (!this.paused) return;
    // A phone queues data events where we can't count them. A timer fires after those.
    setTimeout(() => {
      if (this.failure) return;
      this.paused = false;
      this.bytesInWindow = 0;
      this.socket.resume();
    }, 0);
  }

  private wake(): void {
    for (const check of [...this.waiting]) check();
  }

  private until(ready: () => boolean, timeoutMs = SILENCE_TIMEOUT_MS): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => this.close(new StorageError('dropped', 'The other side fell silent')), timeoutMs);
      const check = (): void => {
        if (!ready() && !this.failure) return;
        clearTimeout(timer);
        this.waiting.delete(check);
        if (ready()) resolve();
        else reject(this.failure);
      };
      this.waiting.add(check);
      check();
    });
  }
}
